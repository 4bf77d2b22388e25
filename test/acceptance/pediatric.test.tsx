import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  confirmSheet,
  enterText,
  getTimelineDescriptions,
  getTimelineRows,
  pressButton,
  pressTestId,
  resumeCase,
  runInApp,
  selectOption,
  tapElement,
} from '../app-driver';
import { createChild, createDose } from '../case-builder';

const resumeChildCase = (weightKg, entries = []) =>
  resumeCase(entries, { patient: createChild(weightKg) });

describe('with unknown weight', () => {
  test.each([
    ['log-epinephrine', 'dose-input', '0.01 mg/kg, max 1 mg'],
    ['log-antiarrhythmic', 'dose-input', '5 mg/kg, max 300 mg'],
    ['log-shock', 'energy-input', '2 J/kg, max 200 J'],
  ])(
    '%s opens an empty field with the formula',
    async (buttonTestId, inputTestId, expectedFormula) => {
      await resumeChildCase(null);

      await pressTestId(buttonTestId);

      expect(screen.getByTestId(inputTestId)).toHaveDisplayValue('');
      expect(screen.getByText(expectedFormula)).toBeOnTheScreen();
    },
  );

  test('a dose without an amount is logged and starts the timer', async () => {
    await resumeChildCase(null);
    await pressTestId('log-epinephrine');

    await confirmSheet();

    expect(getTimelineDescriptions()).toEqual(['Epinephrine IV · amount not recorded']);
    expect(screen.getByTestId('epinephrine-time')).toHaveTextContent('00:00');
  });

  test('entering the weight replaces the banner with suggestions', async () => {
    await resumeChildCase(null);
    await pressButton(/Enter weight/);
    await enterText('Weight in kilograms', '7');

    await confirmSheet();

    expect(screen.queryByText('Weight needed for doses')).toBeNull();
    expect(screen.getByText('Log 0.07 mg')).toBeOnTheScreen();
    expect(screen.getByText('0.7 mL of 0.1 mg/mL')).toBeOnTheScreen();
  });
});

describe('the patient sheet', () => {
  async function correctWeight(weightText) {
    await pressTestId('open-patient');
    await enterText('Weight in kilograms', weightText);
    await confirmSheet();
  }

  test('logs a corrected weight and leaves logged doses alone', async () => {
    await resumeChildCase(20, [[10, createDose('epinephrine', 0.2)]]);

    await correctWeight('10');

    expect(getTimelineDescriptions()).toEqual([
      'Weight 10 kg · pediatric',
      'Epinephrine 0.2 mg IV',
    ]);
  });

  test('undoing a correction brings the earlier suggestions back', async () => {
    await resumeChildCase(20);
    await correctWeight('10');

    await pressTestId('undo-event');

    expect(screen.getByText('Log 0.2 mg')).toBeOnTheScreen();
  });

  test('switching to adult gives adult suggestions', async () => {
    await resumeChildCase(20);
    await pressTestId('open-patient');

    await selectOption('Adult');
    await confirmSheet();

    expect(screen.getByText('Log 1 mg')).toBeOnTheScreen();
  });

  test('switching to pediatric clears an adult weight', async () => {
    await resumeCase();
    await correctWeight('80');
    await pressTestId('open-patient');

    await selectOption('Pediatric');
    await confirmSheet();

    expect(screen.getByText('Weight needed for doses')).toBeOnTheScreen();
  });
});

test('a capped dose says so', async () => {
  await resumeChildCase(120);

  await pressTestId('open-epinephrine');

  expect(screen.getByText(/^1 mg · maximum dose/)).toBeOnTheScreen();
});

test('at 1.4 kg the rounded dose is prefilled and the exact dose is one tap away', async () => {
  await resumeChildCase(1.4);
  await pressTestId('log-epinephrine');
  expect(screen.getByTestId('dose-input')).toHaveDisplayValue('0.01');

  await selectOption(/0\.014 mg/);
  await confirmSheet();

  expect(getTimelineDescriptions()).toEqual(['Epinephrine 0.014 mg IV']);
});

test('the exact dose stays selected when the route changes to IO', async () => {
  await resumeChildCase(1.4);
  await pressTestId('log-epinephrine');
  await selectOption(/0\.014 mg/);

  await selectOption('IO');

  expect(screen.getByTestId('dose-input')).toHaveDisplayValue('0.014');
});

test.each([
  ['log-antiarrhythmic', 'Log 200 mg', 'Log 150 mg'],
  ['log-shock', 'Log 80 J', 'Log 160 J'],
])(
  'undoing the first %s at 40 kg brings the first suggestion back',
  async (testId, firstLabel, secondLabel) => {
    await resumeChildCase(40);
    await pressTestId(testId);
    await advanceTime(1);
    expect(screen.getByText(secondLabel)).toBeOnTheScreen();

    await pressTestId('undo-event');

    expect(screen.getByText(firstLabel)).toBeOnTheScreen();
  },
);

test('an energy preset escalates the shock', async () => {
  await resumeChildCase(20);
  await pressTestId('open-shock');

  await selectOption(/6 J\/kg/);
  await confirmSheet();

  expect(getTimelineDescriptions()).toEqual(['Shock 1 · 120 J']);
});

test('a slow pulse logs the rhythm and continues CPR', async () => {
  await resumeChildCase(7);
  await pressButton('Rhythm check');
  await pressButton('Organized rhythm');

  await pressButton('Slow pulse · continue CPR');

  expect(getTimelineDescriptions()).toEqual(['Rhythm: Organized']);
  expect(screen.getByTestId('next-step')).toHaveTextContent('Epinephrine due');
});

test('at 1.4 kg the row shows the volume of both offered doses', async () => {
  await resumeChildCase(1.4);

  expect(screen.getByText('0.1 or 0.14 mL of 0.1 mg/mL')).toBeOnTheScreen();
});

test('entering the weight from the shock sheet returns to it, prefilled', async () => {
  await resumeChildCase(null);
  await pressTestId('log-shock');
  await pressButton(/Enter weight/);
  await enterText('Weight in kilograms', '20');

  await confirmSheet();

  expect(screen.getByTestId('energy-input')).toHaveDisplayValue('40');
});

test('entering the weight from the drug sheet keeps its route and time', async () => {
  await resumeChildCase(null, [[90, { type: 'cycle' }]]);
  await pressTestId('log-epinephrine');
  await selectOption('IO');
  await pressButton('Time: Now');
  await enterText('Time', '14:00:30');
  await pressButton(/Enter weight/);
  await enterText('Weight in kilograms', '7');

  await confirmSheet();
  await confirmSheet();

  expect(getTimelineRows()).toContain('00:30 14:00:30 Epinephrine 0.07 mg IO');
});

test('leaving the weight step returns to the shock sheet', async () => {
  await resumeChildCase(null);
  await pressTestId('log-shock');
  await pressButton(/Enter weight/);

  await pressButton('Back');

  expect(screen.getByTestId('energy-input')).toHaveDisplayValue('');
});

test('Android back in the weight step keeps the route and time of the drug sheet', async () => {
  const { backButton } = await resumeChildCase(null, [[90, { type: 'cycle' }]]);
  await pressTestId('log-epinephrine');
  await selectOption('IO');
  await pressButton('Time: Now');
  await enterText('Time', '14:00:30');
  await pressButton(/Enter weight/);

  await runInApp(() => backButton.emitPress());
  await advanceTime(1);
  await confirmSheet();

  expect(getTimelineRows()).toContainEqual(expect.stringMatching(/^00:30 .*Epinephrine.* IO/));
});

test('a double tap that confirms the weight does not also log the dose', async () => {
  await resumeChildCase(null);
  await pressTestId('log-epinephrine');
  await pressButton(/Enter weight/);
  await enterText('Weight in kilograms', '7');

  await tapElement(screen.getByTestId('sheet-confirm'));
  await confirmSheet();

  expect(screen.getByTestId('dose-input')).toHaveDisplayValue('0.07');
});

test('the live screen labels its suggestions', async () => {
  await resumeChildCase(20);

  expect(screen.getByText('Suggested values: check local protocol.')).toBeOnTheScreen();
});
