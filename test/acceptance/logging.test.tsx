import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  advanceTo,
  confirmDialog,
  confirmSheet,
  enterText,
  getTimelineDescriptions,
  getTimelineRows,
  pressButton,
  pressTestId,
  resumeCase,
  runInApp,
  selectOption,
  startAdultCase,
} from '../app-driver';
import { createDose, createNote, createProcedure } from '../case-builder';

test('one tap logs epinephrine and starts its timer', async () => {
  await startAdultCase();

  await pressTestId('log-epinephrine');
  await advanceTime(3);

  expect(getTimelineDescriptions()).toEqual(['Epinephrine 1 mg IV']);
  expect(screen.getByTestId('epinephrine-time')).toHaveTextContent('00:03');
});

test('a one-tap entry is confirmed on its button and by a vibration', async () => {
  const { vibrator } = await startAdultCase();

  await pressTestId('log-shock');

  expect(screen.getByTestId('log-shock')).toHaveTextContent('Logged');
  expect(vibrator.vibrateForEntry).toHaveBeenCalledTimes(1);
});

test.each(['log-epinephrine', 'log-shock', 'log-antiarrhythmic'])(
  'a double tap on %s logs once',
  async (testId) => {
    await startAdultCase();

    await pressTestId(testId);
    await pressTestId(testId);

    expect(getTimelineRows()).toHaveLength(1);
  },
);

test('a tap on the one-tap button just after Confirm logs no second shock', async () => {
  await startAdultCase();
  await pressTestId('open-shock');
  await confirmSheet();

  await pressTestId('log-shock');

  expect(getTimelineRows()).toHaveLength(1);
});

test('two presses of Confirm before the next render log once', async () => {
  await startAdultCase();
  await pressTestId('open-epinephrine');
  const confirmButton = screen.getByTestId('sheet-confirm');

  await runInApp(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });

  expect(getTimelineRows()).toHaveLength(1);
});

test('within 60 s of a dose its button opens the sheet, which says how long ago it was', async () => {
  await startAdultCase();
  await pressTestId('log-epinephrine');
  await advanceTime(59);

  await pressTestId('log-epinephrine');

  expect(screen.getByText('Last dose given 59 s ago')).toBeOnTheScreen();
});

test('60 s after a dose its button logs at once again', async () => {
  await startAdultCase();
  await pressTestId('log-epinephrine');
  await advanceTime(60);

  await pressTestId('log-epinephrine');

  expect(getTimelineRows()).toHaveLength(2);
});

test('acceptance 7: two taps log intubation with its clock time and 03:10', async () => {
  await resumeCase([[180, { type: 'cycle' }]]);
  await advanceTo(190);

  await pressButton('Airway');
  await pressButton('Intubation');

  expect(getTimelineRows()[0]).toBe('03:10 14:03:10 Intubation');
});

test('a typed procedure is logged as typed', async () => {
  await startAdultCase();
  await pressButton('Other procedure');

  await enterText('Procedure name', 'Needle decompression <left>');
  await confirmSheet();

  expect(getTimelineDescriptions()).toEqual(['Needle decompression <left>']);
});

test('a note takes the time at which its sheet opened', async () => {
  await startAdultCase();
  await advanceTo(5);
  await pressButton('Note');
  await enterText('Note text', '007');
  await advanceTo(25);

  await confirmSheet();

  expect(getTimelineRows()).toEqual(['00:05 14:00:05 007']);
});

test.each([
  ['open-epinephrine', 'Dose in milligrams', '10 mL', 'Enter milligrams (mg), not “mL”.'],
  ['open-shock', 'Energy in joules', '2000', 'Enter an energy of at most 1,000 J.'],
])('after %s a bad value is named and kept', async (testId, label, text, expectedMessage) => {
  await startAdultCase();
  await pressTestId(testId);

  await enterText(label, text);
  await confirmSheet();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('a note over the limit is named and kept', async () => {
  await startAdultCase();
  await pressButton('Note');

  await enterText('Note text', 'x'.repeat(2001));
  await confirmSheet();

  expect(screen.getByRole('alert')).toHaveTextContent('Shorten this to 2000 characters or fewer.');
  expect(screen.getByText('2001 of 2000')).toBeOnTheScreen();
});

test('a sheet shows the timers', async () => {
  await startAdultCase();
  await pressTestId('open-shock');

  await advanceTo(10);

  expect(screen.getByText('Cycle 1:50')).toBeOnTheScreen();
});

test('a sheet takes the focus of a screen reader', async () => {
  const { screenReader } = await startAdultCase();

  await pressTestId('open-shock');

  expect(screenReader.focusElement).toHaveBeenCalledTimes(1);
});

test('Android back closes an open sheet and stays on the live screen', async () => {
  const { backButton } = await startAdultCase();
  await pressTestId('open-shock');

  await runInApp(backButton.emitPress);

  expect(screen.getByTestId('cycle-time')).toBeOnTheScreen();
});

test('typed text survives a dismissal that is not confirmed', async () => {
  await startAdultCase();
  await pressButton('Note');
  await enterText('Note text', 'Family called');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Family called');
});

test('a discarded note logs nothing', async () => {
  await startAdultCase();
  await pressButton('Note');
  await enterText('Note text', 'Family called');

  await pressButton('Cancel');
  await confirmDialog();

  expect(screen.getByText('Each entry appears here with its time.')).toBeOnTheScreen();
});

describe('the drug sheet', () => {
  async function openDrugSheet(entries = [], testId = 'open-epinephrine') {
    await resumeCase(entries);
    await pressTestId(testId);
  }

  test('defaults to the route of the last access', async () => {
    await openDrugSheet([[10, createProcedure('io')]]);

    expect(screen.getByTestId('sheet-confirm')).toHaveTextContent('Confirm 1 mg IO');
  });

  test('calculates the volume from an edited dose', async () => {
    await openDrugSheet();

    await enterText('Dose in milligrams', '0,6');

    expect(screen.getByText('6 mL of 0.1 mg/mL')).toBeOnTheScreen();
  });

  test('cautions about a tenfold dose and logs it without an extra tap', async () => {
    await openDrugSheet();
    await enterText('Dose in milligrams', '10');
    expect(screen.getByText('10 × the suggested dose')).toBeOnTheScreen();

    await confirmSheet();

    expect(getTimelineDescriptions()).toEqual(['Epinephrine 10 mg IV']);
  });

  test('clears a prefilled dose for another route', async () => {
    await openDrugSheet();

    await selectOption('Other', 'Route');

    expect(screen.getByTestId('dose-input')).toHaveDisplayValue('');
  });

  test('keeps a typed dose for another route', async () => {
    await openDrugSheet();
    await enterText('Dose in milligrams', '2.5');

    await selectOption('Other', 'Route');

    expect(screen.getByTestId('dose-input')).toHaveDisplayValue('2.5');
  });

  test('does not carry a typed dose over to another drug', async () => {
    await openDrugSheet([], 'open-antiarrhythmic');
    await enterText('Dose in milligrams', '250');

    await selectOption('Epinephrine');

    expect(screen.getByTestId('dose-input')).toHaveDisplayValue('1');
  });

  test('shows the total and no suggestion after the second adult amiodarone dose', async () => {
    await openDrugSheet(
      [
        [10, createDose('amiodarone', 300)],
        [20, createDose('amiodarone', 150)],
        [90, createNote('Later')],
      ],
      'log-antiarrhythmic',
    );

    expect(screen.getByTestId('dose-input')).toHaveDisplayValue('');
    expect(screen.getByText('Amiodarone 450 mg given')).toBeOnTheScreen();
  });

  test('calculates adult lidocaine from a typed weight', async () => {
    await openDrugSheet();
    await selectOption('Lidocaine');
    expect(screen.getByTestId('dose-input')).toHaveDisplayValue('');

    await enterText('Weight in kilograms', '80');

    expect(screen.getByTestId('dose-input')).toHaveDisplayValue('80');
  });

  test('keeps the adult weight for the next lidocaine dose', async () => {
    await openDrugSheet();
    await selectOption('Lidocaine');
    await enterText('Weight in kilograms', '80');

    await confirmSheet();
    await advanceTime(1);

    expect(screen.getByTestId('log-antiarrhythmic')).toHaveAccessibleName('Log Lidocaine 40 mg IV');
  });

  test('logs another drug with its amount as text', async () => {
    await openDrugSheet();
    await selectOption('Other', 'Drug');
    await selectOption('Sodium bicarbonate');
    await enterText('Amount with unit', '50 mmol');

    await confirmSheet();

    expect(getTimelineDescriptions()).toEqual(['Sodium bicarbonate 50 mmol IV']);
  });
});
