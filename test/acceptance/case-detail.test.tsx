import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTime,
  confirmDialog,
  confirmSheet,
  enterText,
  getButton,
  getTimelineDescriptions,
  getTimelineRows,
  launchApp,
  openEvent,
  openTab,
  pressButton,
  pressElement,
  pressTestId,
  resumeCase,
  runInApp,
  selectOption,
  startAdultCase,
} from '../app-driver';
import {
  EPINEPHRINE,
  ROSC,
  START_MS,
  TERMINATE,
  buildCase,
  createNote,
  createRhythm,
  createShock,
} from '../case-builder';

/** Builds a case that began at 13:00:00. */
const buildEarlierCase = (entries) => buildCase(entries, { startedAtMs: START_MS - 3_600_000 });

const SAVED_CASE = buildEarlierCase([
  [32, createRhythm('vf')],
  [41, createShock()],
  [162, createShock()],
  [252, EPINEPHRINE],
  [788, TERMINATE],
]);

async function openSavedCase(arrestCase = SAVED_CASE) {
  const services = await launchApp({ cases: [arrestCase], initialUrl: '/history' });
  await pressTestId('history-case');
  return services;
}

async function terminateCase() {
  await pressButton('End case');
  await pressButton('Terminated');
  await confirmDialog();
}

describe('closing a case', () => {
  test('acceptance 9: a pulse opens Post-ROSC and stops the timers, and Save lists the case as ROSC', async () => {
    const { audio } = await resumeCase([[60, createRhythm('pea')]]);
    await pressButton('Rhythm check');
    await pressButton('Organized rhythm');
    await pressButton('Yes');
    await advanceTime(130);
    expect(screen.getByText('ROSC at 14:01:01')).toBeOnTheScreen();
    expect(audio).toMatchObject({ metronome: null, playedTones: [] });

    await pressButton('Save');
    expect(screen.getByLabelText('Duration: 01:01, to ROSC')).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByTestId('history-case')).toHaveTextContent(/ROSC.*Adult.*01:01/);
  });

  test('acceptance 10: hypoxia treated with a note shows on the timeline and in Case detail', async () => {
    const expectedDescriptions = expect.arrayContaining([
      'Hypoxia: treated',
      'Hypoxia: Tube confirmed',
    ]);
    await startAdultCase();
    await pressButton('Hs & Ts');
    await pressButton(/^Hypoxia/);
    await selectOption('Treated');
    await enterText('Note on hypoxia', 'Tube confirmed');
    await pressButton('Back');
    expect(getTimelineDescriptions()).toEqual(expectedDescriptions);

    await terminateCase();
    expect(getTimelineDescriptions()).toEqual(expectedDescriptions);

    await selectOption('Hs & Ts');
    expect(screen.getByLabelText('Hypoxia: treated · Tube confirmed')).toBeOnTheScreen();
  });

  test('Back after a termination lands on History, with no screen of the case left', async () => {
    await startAdultCase();
    await terminateCase();

    await pressButton('Back');

    expect(screen).toHavePathname('/history');
    expect(router.canDismiss()).toBe(false);
  });

  test('Undo of a termination returns to the running case', async () => {
    const { audio } = await startAdultCase();
    await terminateCase();

    await pressButton('Undo');

    expect(screen).toHavePathname('/live');
    expect(audio.metronome).not.toBeNull();
  });

  test('leaving the case after Undo of a termination goes to Home', async () => {
    await startAdultCase();
    await terminateCase();
    await pressButton('Undo');

    await runInApp(() => router.back());

    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
  });
});

describe('reviewing', () => {
  test('the timeline is chronological, with elapsed and clock times', async () => {
    await openSavedCase();

    expect(getTimelineRows()).toEqual([
      '00:32 13:00:32 Rhythm: VF',
      '00:41 13:00:41 Shock 1 · 200 J',
      '02:42 13:02:42 Shock 2 · 200 J',
      '04:12 13:04:12 Epinephrine 1 mg IV',
      '13:08 13:13:08 Resuscitation terminated',
    ]);
  });

  test('the figures show the duration and the first shock and dose', async () => {
    await openSavedCase();

    expect(screen.getByLabelText('Duration: 13:08, to termination')).toBeOnTheScreen();
    expect(screen.getByLabelText('First shock: 00:41, 2 shocks')).toBeOnTheScreen();
    expect(screen.getByLabelText('Epinephrine: 04:12, first of 1')).toBeOnTheScreen();
  });

  test('the plot has a text alternative', async () => {
    await openSavedCase();

    expect(screen.getByRole('img', { name: /Shock: 2 times, 00:41 to 02:42/ })).toBeOnTheScreen();
  });

  test('a case of 600 events opens with only the first rows rendered', async () => {
    const entries = Array.from({ length: 599 }, (_, index) => [index, createNote('Entry')]);

    await openSavedCase(buildEarlierCase([...entries, [600, TERMINATE]]));

    expect(getTimelineRows()).toHaveLength(10);
  });

  test('the checklist shows when an item was ticked', async () => {
    await resumeCase([[300, ROSC]]);
    await pressElement(screen.getByRole('checkbox', { name: /12-lead ECG/ }));
    await pressButton('Save');

    await selectOption('Checklist');

    expect(screen.getByLabelText(/12-lead ECG: ticked at 14:05:00/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Glucose: not ticked/)).toBeOnTheScreen();
  });

  test('a case that never had ROSC explains the missing checklist', async () => {
    await openSavedCase();

    await selectOption('Checklist');

    expect(screen.getByText('No follow-up checklist')).toBeOnTheScreen();
  });

  test('an unreadable entry is listed among the readable ones', async () => {
    const [firstEvent, ...laterEvents] = SAVED_CASE.events;
    const events = [{ ...firstEvent, detail: { type: 'unreadable' } }, ...laterEvents];

    await openSavedCase({ ...SAVED_CASE, events });

    expect(getTimelineDescriptions().slice(0, 2)).toEqual(['Unreadable entry', 'Shock 1 · 200 J']);
  });
});

describe('correcting', () => {
  test('an edited end time changes the duration in History', async () => {
    await openSavedCase();
    await openEvent('terminated');
    await pressButton('−1 min');
    await confirmSheet();

    await pressButton('Back');

    expect(screen.getByTestId('history-case')).toHaveTextContent(/12:08/);
  });

  test('deleting a patient change restores the patient type in History', async () => {
    const patient = { patientType: 'pediatric', weightKg: 20, isWeightEstimated: false };
    await openSavedCase(
      buildEarlierCase([
        [10, { type: 'patient', patient }],
        [60, TERMINATE],
      ]),
    );
    await openEvent('20 kg');
    await pressButton('Delete');

    await pressButton('Back');

    expect(screen.getByTestId('history-case')).toHaveTextContent(/Adult/);
  });

  test('deleting the first shock updates the figures', async () => {
    await openSavedCase();
    await openEvent('Shock 1');

    await pressButton('Delete');

    expect(screen.getByLabelText('First shock: 02:42, 1 shock')).toBeOnTheScreen();
  });

  test('a label is stored and shown in History', async () => {
    const { storage } = await openSavedCase();
    await pressButton(/Add a label/);
    await enterText('Label', 'Ward 4, <b>VF</b>');
    await confirmSheet();

    await pressButton('Back');

    expect(screen.getByText('Ward 4, <b>VF</b>')).toBeOnTheScreen();
    expect(await storage.loadCase(SAVED_CASE.id)).toMatchObject({ label: 'Ward 4, <b>VF</b>' });
  });

  test('a blank label removes the label', async () => {
    await openSavedCase({ ...SAVED_CASE, label: 'Ward 4' });
    await pressTestId('edit-case');
    await enterText('Label', ' ');

    await confirmSheet();

    expect(getButton(/Add a label/)).toBeOnTheScreen();
  });

  test('a label over 80 characters gets a message and stays in the field', async () => {
    await openSavedCase();
    await pressTestId('edit-case');
    await enterText('Label', 'x'.repeat(81));

    await confirmSheet();

    expect(screen.getByText('Shorten this to 80 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('x'.repeat(81));
  });

  test('a corrected outcome changes the end event and History', async () => {
    await openSavedCase();
    await pressTestId('edit-case');
    await selectOption('ROSC');
    await confirmSheet();
    expect(getTimelineDescriptions().at(-1)).toBe('ROSC · edited');

    await pressButton('Back');

    expect(screen.getByTestId('history-case')).toHaveTextContent(/ROSC/);
  });

  test('a deleted case stays on screen until the back transition ends', async () => {
    await openSavedCase();
    jest.spyOn(router, 'dismissTo').mockImplementationOnce(() => undefined);
    await pressButton('Delete case');

    await confirmDialog();

    expect(screen.getByRole('heading', { name: 'Sat, Jan 9 · 13:00' })).toBeOnTheScreen();
  });
});

describe('opening', () => {
  test('an unknown ID shows the not-found state, which leads to History', async () => {
    await launchApp({ initialUrl: '/case/unknown' });
    expect(screen.getByText('Case not found')).toBeOnTheScreen();

    await pressButton('Open History');

    expect(screen).toHavePathname('/history');
  });

  test.each([
    ['/live', []],
    ['/live/post-rosc', [[0, ROSC]]],
  ])('a link to the active case opens %s', async (expectedPath, entries) => {
    await launchApp({ cases: [buildCase(entries, { id: 'active' })], initialUrl: '/case/active' });

    expect(screen).toHavePathname(expectedPath);
  });

  test('a failed read can be retried', async () => {
    const { storage } = await launchApp({ cases: [SAVED_CASE] });
    await openTab('History');
    storage.faults.areReadsFailing = true;
    await pressTestId('history-case');
    expect(screen.getByText('This case could not be loaded')).toBeOnTheScreen();

    storage.faults.areReadsFailing = false;
    await pressButton('Try again');

    expect(getTimelineRows()).toHaveLength(5);
  });
});
