import { screen } from '@testing-library/react-native';

import {
  advanceTo,
  confirmDialog,
  confirmSheet,
  enterText,
  getButton,
  getTimelineDescriptions,
  launchApp,
  pressButton,
  pressElement,
  pressTestId,
  restartApp,
  resumeCase,
} from '../app-driver';
import {
  EPINEPHRINE,
  ROSC,
  buildCase,
  createChild,
  createDose,
  createProcedure,
  createRhythm,
  createShock,
  getTimestampMs,
} from '../case-builder';

const REFRACTORY_VF = [
  [5, createRhythm('vf')],
  ...[10, 20, 30, 40, 50].map((elapsedSec) => [elapsedSec, createShock()]),
  [55, EPINEPHRINE],
  [60, createDose('amiodarone', 300)],
  [65, createProcedure('intubation')],
];
const AFTER_ROSC = [...REFRACTORY_VF, [90, ROSC]];
const getCheckbox = (name) => screen.getByRole('checkbox', { name });

describe('End case', () => {
  test('ROSC opens Post-ROSC with its time', async () => {
    await resumeCase(REFRACTORY_VF);
    await pressButton('End case');
    await advanceTo(70);

    await pressButton('ROSC');

    expect(screen.getByText('ROSC at 14:01:10')).toBeOnTheScreen();
  });

  test('a confirmed termination stores the closed case', async () => {
    const { storage } = await resumeCase(REFRACTORY_VF);
    await pressButton('End case');
    await pressButton('Terminated');
    await advanceTo(70);

    await confirmDialog();

    expect(await storage.listClosedCases(10, null)).toMatchObject([
      { outcome: 'terminated', durationSec: 70 },
    ]);
  });

  test('a cancelled termination leaves the case running', async () => {
    await resumeCase(REFRACTORY_VF);
    await pressButton('End case');
    await pressButton('Terminated');

    await pressButton('Continue CPR');

    expect(screen.getByTestId('cycle-time')).toBeOnTheScreen();
  });

  test('"Started by mistake" deletes the case and returns Home', async () => {
    const { storage } = await resumeCase();
    await pressButton('End case');

    await pressButton('Started by mistake');
    await confirmDialog();

    expect(getButton('Adult arrest')).toBeEnabled();
    expect([await storage.loadActiveCase(), await storage.countClosedCases()]).toEqual([null, 0]);
  });
});

describe('Post-ROSC', () => {
  test('summarizes the case for handover', async () => {
    await resumeCase(AFTER_ROSC);

    expect(screen.getByText('Timers stopped after 01:30 · first rhythm VF')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shocks: 5, last 200 J')).toBeOnTheScreen();
    expect(screen.getByLabelText('Epinephrine: 1, last at 14:00:55')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amiodarone: 300, mg in total')).toBeOnTheScreen();
    expect(screen.getByText('Intubation')).toBeOnTheScreen();
  });

  test.each([
    ['adult', undefined, 'MAP at least 65 mm Hg'],
    ['pediatric', createChild(7), 'Systolic and MAP above the 10th percentile for age'],
  ])('lists six items with %s targets', async (_patientType, patient, expectedTarget) => {
    await resumeCase([[30, ROSC]], { patient });

    expect(screen.getAllByRole('checkbox')).toHaveLength(6);
    expect(screen.getByText(expectedTarget)).toBeOnTheScreen();
  });

  test('lists the suspected causes for review', async () => {
    await resumeCase([
      [10, { type: 'cause', code: 'tamponade', status: 'suspected' }],
      [30, ROSC],
    ]);

    expect(screen.getByText('Suspected: tamponade')).toBeOnTheScreen();
  });

  test('a restart returns there with its ticks', async () => {
    const services = await resumeCase(AFTER_ROSC);
    await pressElement(getCheckbox(/12-lead ECG/));

    await restartApp(services, 30);
    await pressButton(/Resume active case/);

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
      getCheckbox(/12-lead ECG/),
    ]);
  });

  test('a note follows the ROSC on the timeline', async () => {
    await resumeCase([[30, ROSC]]);
    await advanceTo(35);
    await pressButton('Note');
    await enterText('Note text', 'To the catheter lab');
    await confirmSheet();

    await pressButton('Timeline');

    expect(getTimelineDescriptions()).toEqual(['To the catheter lab', 'ROSC']);
  });

  test('a double tap leaves an item ticked', async () => {
    await resumeCase(AFTER_ROSC);

    await pressElement(getCheckbox(/Glucose/));
    await pressElement(getCheckbox(/Glucose/));

    expect(getCheckbox(/Glucose/)).toBeChecked();
  });

  test('a forgotten dose is logged before the ROSC', async () => {
    await resumeCase([[30, ROSC]]);
    await pressButton('Timeline');

    await pressButton('Add drug');
    await confirmSheet();

    expect(getTimelineDescriptions()).toEqual(['ROSC', 'Epinephrine 1 mg IV']);
  });

  test('the start can still be moved', async () => {
    await resumeCase([[30, ROSC]]);
    await pressTestId('open-patient');
    await pressButton(/Arrest began earlier/);
    await pressButton('−5 min');

    await confirmSheet();

    expect(screen.getByText('Timers stopped after 05:30')).toBeOnTheScreen();
  });

  test('a mistaken Save can be undone', async () => {
    await resumeCase(AFTER_ROSC);
    await pressButton('Save');

    await pressButton('Undo');

    expect(getButton(/Pulse lost/)).toBeOnTheScreen();
  });

  test('undoing a mistaken ROSC resumes the same cycle and the metronome', async () => {
    const { audio } = await resumeCase(AFTER_ROSC);

    await pressButton('Undo ROSC');
    await advanceTo(95);

    expect(screen.getByRole('timer', { name: /^Cycle 2, 0:30 left/ })).toBeOnTheScreen();
    expect(audio.metronome).toEqual({ bpm: 110, isMuted: false });
  });
});

describe('"Pulse lost"', () => {
  beforeEach(async () => {
    await resumeCase(AFTER_ROSC);
    await advanceTo(100);
    await pressButton(/Pulse lost/);
  });

  test('starts a new cycle and continues the other timers', () => {
    expect(screen.getByTestId('cycle-time')).toHaveTextContent('2:00');
    expect(screen.getByTestId('elapsed-time')).toHaveTextContent('01:40');
    expect(screen.getByTestId('epinephrine-time')).toHaveTextContent('00:45');
  });

  test('continues with shock 6 and amiodarone 150 mg', async () => {
    await advanceTo(125);

    await pressTestId('log-shock');
    await pressTestId('log-antiarrhythmic');

    expect(getTimelineDescriptions().slice(0, 3)).toEqual([
      'Amiodarone 150 mg IV',
      'Shock 6 · 200 J',
      'Pulse lost',
    ]);
  });
});

describe('a case left open', () => {
  function launchAt(elapsedSec, entries) {
    jest.setSystemTime(getTimestampMs(elapsedSec));
    return launchApp({ cases: [buildCase(entries)] });
  }

  test('cannot be ended from Home within 60 minutes of its last event', async () => {
    await launchAt(65 + 3590, REFRACTORY_VF);

    expect(screen.queryByRole('button', { name: 'End case' })).toBeNull();
  });

  test('is ended from Home after that, at the time of its last event', async () => {
    const { storage } = await launchAt(65 + 3600, REFRACTORY_VF);

    await pressButton('End case');
    await pressButton('ROSC');

    expect(await storage.listClosedCases(10, null)).toMatchObject([
      { outcome: 'rosc', durationSec: 65 },
    ]);
  });

  test('is saved from Home if it waits on Post-ROSC', async () => {
    const { storage } = await launchAt(7200, AFTER_ROSC);

    await pressButton('Save');

    expect(await storage.listClosedCases(10, null)).toMatchObject([
      { outcome: 'rosc', durationSec: 90 },
    ]);
  });
});
