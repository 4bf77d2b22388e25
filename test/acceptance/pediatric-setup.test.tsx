import { screen } from '@testing-library/react-native';

import {
  enterText,
  getButton,
  launchApp,
  pressButton,
  pressTestId,
  selectOption,
} from '../app-driver';

const PREVIEW_NAMES = [
  'epinephrine',
  'first-shock',
  'subsequent-shocks',
  'amiodarone',
  'lidocaine',
];
const getPreviewAmounts = () =>
  PREVIEW_NAMES.map((name) => screen.getByTestId(`dose-preview-${name}`).props.children);

async function openSetup(weightText = '') {
  await launchApp();
  await pressButton('Pediatric arrest');
  await enterText('Weight in kilograms', weightText);
}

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

test('labels its suggestions', async () => {
  await openSetup('20');

  expect(screen.getByText('Suggested values: check local protocol.')).toBeOnTheScreen();
});
