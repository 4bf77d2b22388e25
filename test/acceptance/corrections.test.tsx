import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  advanceTo,
  confirmSheet,
  enterText,
  getTimelineDescriptions,
  getTimelineRows,
  openEvent,
  pressButton,
  pressTestId,
  resumeCase,
  selectOption,
} from '../app-driver';
import {
  CYCLE_RESTART,
  EPINEPHRINE,
  createChild,
  createNote,
  createProcedure,
  createRhythm,
  createShock,
} from '../case-builder';

const SHOCK_AND_DOSE = [
  [10, createShock()],
  [20, EPINEPHRINE],
];

async function moveStartBackSixMinutes() {
  await pressTestId('open-patient');
  await pressButton(/Arrest began earlier/);
  await pressButton('−5 min');
  await pressButton('−1 min');
  await confirmSheet();
}

test('one tap undoes the last entry', async () => {
  await resumeCase(SHOCK_AND_DOSE);

  await pressTestId('undo-event');

  expect(getTimelineDescriptions()).toEqual(['Shock 1 · 200 J']);
});

test('a toast names the entry that was undone', async () => {
  await resumeCase(SHOCK_AND_DOSE);

  await pressTestId('undo-event');

  expect(screen.getByText('Removed: Epinephrine 1 mg IV')).toBeOnTheScreen();
});

test('a double tap on Undo removes one entry', async () => {
  await resumeCase(SHOCK_AND_DOSE);

  await pressTestId('undo-event');
  await pressTestId('undo-event');

  expect(getTimelineRows()).toHaveLength(1);
});

test('Undo can be repeated after 1 s', async () => {
  await resumeCase([[5, createNote('Witnessed')], ...SHOCK_AND_DOSE]);
  await pressTestId('undo-event');
  await advanceTime(1);

  await pressTestId('undo-event');

  expect(getTimelineDescriptions()).toEqual(['Witnessed']);
});

test('Restore brings an entry back with its time', async () => {
  await resumeCase(SHOCK_AND_DOSE);
  await pressTestId('undo-event');
  await advanceTime(5);

  await pressButton('Restore');

  expect(getTimelineRows()[0]).toBe('00:20 14:00:20 Epinephrine 1 mg IV');
});

test('deleting the second epinephrine dose returns the timer to the first', async () => {
  await resumeCase([
    [10, EPINEPHRINE],
    [90, EPINEPHRINE],
  ]);
  await openEvent('14:01:30');

  await pressButton('Delete');
  await advanceTo(95);

  expect(screen.getByTestId('epinephrine-time')).toHaveTextContent('01:25');
});

test('deleting a shock renumbers the later ones', async () => {
  await resumeCase([
    [10, createShock(150)],
    [20, createShock(200)],
  ]);
  await openEvent('Shock 1');

  await pressButton('Delete');

  expect(getTimelineDescriptions()).toEqual(['Shock 1 · 200 J']);
});

test.each([
  [createShock(), 'Energy in joules', '360', 'Shock 1 · 360 J'],
  [EPINEPHRINE, 'Dose in milligrams', '0.5', 'Epinephrine 0.5 mg IV'],
  [createNote('Famly'), 'Note text', 'Family', 'Family'],
  [createProcedure('iv'), 'Procedure name', 'Central line', 'Central line'],
  [
    { type: 'patient', patient: createChild(70) },
    'Weight in kilograms',
    '7',
    'Weight 7 kg · pediatric',
  ],
  [{ type: 'cause', code: 'toxins', note: 'Opiod' }, 'Note', 'Opioid', 'Toxins: Opioid'],
])(
  'editing %j through its form marks it as edited',
  async (detail, label, text, expectedDescription) => {
    await resumeCase([[10, detail]]);
    await openEvent('00:10');

    await enterText(label, text);
    await confirmSheet();

    expect(getTimelineRows()).toEqual([`00:10 14:00:10 ${expectedDescription} · edited`]);
  },
);

test('correcting a rhythm changes the cue', async () => {
  await resumeCase([[10, createRhythm('pea')]]);
  await openEvent('PEA');

  await selectOption('VF');
  await confirmSheet();

  expect(screen.getByTestId('next-step')).toHaveTextContent('Shock');
});

test('saving an unchanged form does not mark the event as edited', async () => {
  await resumeCase([[10, EPINEPHRINE]]);
  await openEvent('Epinephrine');

  await confirmSheet();

  expect(getTimelineDescriptions()).toEqual(['Epinephrine 1 mg IV']);
});

test('an edited time reorders the timeline', async () => {
  await resumeCase(SHOCK_AND_DOSE);
  await openEvent('Epinephrine');

  await enterText('Time', '140005');
  await confirmSheet();

  expect(getTimelineRows()).toEqual([
    '00:10 14:00:10 Shock 1 · 200 J',
    '00:05 14:00:05 Epinephrine 1 mg IV · edited',
  ]);
});

test.each([
  [
    '13:59:00',
    'That is before the arrest began at 14:00:00. If it began earlier, move the start with the patient button first.',
  ],
  ['14:05:00', 'That time is in the future.'],
  ['14:75', 'Minutes and seconds must be 59 or less.'],
])('the time %s is named as invalid and kept', async (timeText, expectedMessage) => {
  await resumeCase([[10, CYCLE_RESTART]]);
  await openEvent('Cycle restarted');

  await enterText('Time', timeText);
  await confirmSheet();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Time')).toHaveDisplayValue(timeText);
});

describe('moving the start back 6 minutes just after a dose', () => {
  beforeEach(async () => {
    await resumeCase([[10, EPINEPHRINE]]);
    await moveStartBackSixMinutes();
    await advanceTo(20);
  });

  test('adds 6 minutes to every elapsed time', () => {
    expect(screen.getByTestId('elapsed-time')).toHaveTextContent('06:20');
    expect(getTimelineRows()).toEqual(['06:10 14:00:10 Epinephrine 1 mg IV']);
  });

  test('changes neither the cycle nor the epinephrine timer', () => {
    expect(screen.getByTestId('cycle-time')).toHaveTextContent('1:40');
    expect(screen.getByTestId('epinephrine-time')).toHaveTextContent('00:10');
  });
});

test('a first dose logged as 3 minutes ago turns the tile amber in 1 minute', async () => {
  const { audio } = await resumeCase();
  await moveStartBackSixMinutes();
  await pressTestId('open-epinephrine');
  await advanceTo(10);
  await pressButton('Time: Now');
  for (let pressCount = 0; pressCount < 3; pressCount += 1) await pressButton('−1 min');
  await confirmSheet();
  await advanceTo(69);
  expect(screen.queryByText('Due')).toBeNull();

  await advanceTo(70);

  expect(screen.getByText('Due')).toBeOnTheScreen();
  expect(audio.playedTones).toEqual(['epinephrine_reminder']);
});

test('two removals in a row can both be restored', async () => {
  await resumeCase(SHOCK_AND_DOSE);
  await pressTestId('undo-event');
  await advanceTime(1);
  await pressTestId('undo-event');

  await pressButton('Restore');
  await pressButton('Restore');

  expect(getTimelineDescriptions()).toEqual(['Epinephrine 1 mg IV', 'Shock 1 · 200 J']);
});

test('selecting another drug and then the logged one keeps the logged amount', async () => {
  await resumeCase([[10, { ...EPINEPHRINE, doseMg: 0.5 }]]);
  await openEvent('Epinephrine');

  await selectOption('Amiodarone');
  await selectOption('Epinephrine');

  expect(screen.getByTestId('dose-input')).toHaveDisplayValue('0.5');
});

test('an edited dose is compared with the weight as it was corrected later', async () => {
  const correction = { type: 'patient', patient: createChild(7) };
  await resumeCase(
    [
      [10, { ...EPINEPHRINE, doseMg: 0.7 }],
      [20, correction],
    ],
    { patient: createChild(70) },
  );

  await openEvent('Epinephrine');

  expect(screen.getByText('10 × the suggested dose')).toBeOnTheScreen();
});

test('a changed time is not discarded without a question', async () => {
  await resumeCase(SHOCK_AND_DOSE);
  await openEvent('Epinephrine');
  await pressButton('−10 s');

  await pressButton('Cancel');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
