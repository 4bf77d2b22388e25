import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  confirmSheet,
  enterText,
  getButton,
  getTimelineDescriptions,
  launchApp,
  pressButton,
  pressTestId,
  resumeCase,
  selectOption,
} from '../app-driver';
import { createChild, createDose } from '../case-builder';

const PREVIEW_NAMES = [
  'epinephrine',
  'first-shock',
  'subsequent-shocks',
  'amiodarone',
  'lidocaine',
];
const getPreviewAmounts = () =>
  PREVIEW_NAMES.map((name) => screen.getByTestId(`dose-preview-${name}`).props.children);
const resumeChildCase = (weightKg, entries = []) =>
  resumeCase(entries, { patient: createChild(weightKg) });

async function openSetup(weightText = '') {
  await launchApp();
  await pressButton('Pediatric arrest');
  await enterText('Weight in kilograms', weightText);
}

describe('setup', () => {
  test.each([
    ['acceptance 4', '20', 'epinephrine', 'dose-input', '0.2'],
    ['acceptance 4', '20', 'shock', 'energy-input', '40'],
    ['acceptance 5', '120', 'epinephrine', 'dose-input', '1'],
  ])(
    '%s: at %s kg the %s sheet fills %s with %s',
    async (_check, weightText, sheetName, inputTestId, expectedText) => {
      await openSetup(weightText);
      await pressButton(`Start · ${weightText} kg`);

      await pressTestId(`open-${sheetName}`);

      expect(screen.getByTestId(inputTestId)).toHaveDisplayValue(expectedText);
      expect(screen.getByText(/check local protocol\.$/)).toBeOnTheScreen();
    },
  );

  test('"7,5" gives the doses of 7.5 kg', async () => {
    await openSetup('7,5');

    expect(getPreviewAmounts()).toEqual(['0.08 mg', '15 J', '30 J', '37.5 mg', '7.5 mg']);
  });

  test.each([
    ['15 lb', 'Enter kilograms (kg), not “lb”.'],
    ['151', 'Enter a weight between 0.5 and 150 kg.'],
  ])('%j gives a message', async (weightText, expectedMessage) => {
    await openSetup(weightText);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('an invalid weight clears the doses and cannot start a case', async () => {
    await openSetup('15');

    await enterText('Weight in kilograms', '151');

    expect(getPreviewAmounts()).toEqual(['–', '–', '–', '–', '–']);
    expect(getButton('Start')).toBeDisabled();
  });

  test('shows the typical age for the weight', async () => {
    await openSetup('20');

    expect(screen.getByText(/^Typical of a 6-year-old/)).toBeOnTheScreen();
  });

  test('says that it is not for resuscitation at birth below 5 kg', async () => {
    await openSetup('4.9');

    expect(screen.getByText('Not for resuscitation at birth.')).toBeOnTheScreen();
  });

  test('a tape color starts the case with an estimated weight', async () => {
    await openSetup();
    await selectOption('Length tape color');
    await selectOption('Pink');

    await pressButton('Start · 6.5 kg (estimated)');

    expect(screen.getByTestId('open-patient')).toHaveTextContent('Child · estimated6.5 kg');
  });

  test('a case of unknown weight starts in two taps from Home', async () => {
    await launchApp();

    await pressButton('Pediatric arrest');
    await pressButton('Weight unknown · start now');

    expect(screen.getByText('Weight needed for doses')).toBeOnTheScreen();
  });
});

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
