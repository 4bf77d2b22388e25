import { screen } from '@testing-library/react-native';

import {
  confirmSheet,
  launchApp,
  openEvent,
  openTab,
  pressButton,
  pressElement,
  pressTestId,
  runInApp,
  selectOption,
} from '../app-driver';
import { EPINEPHRINE, START_MS, TERMINATE, buildCase } from '../case-builder';
import { createInMemoryStorage } from '../fakes/in-memory-storage';

const buildSavedCase = (id) =>
  buildCase(
    [
      [10, EPINEPHRINE],
      [600, TERMINATE],
    ],
    { id, startedAtMs: START_MS - 3_600_000 },
  );
const launchDuringCase = (initialUrl) =>
  launchApp({ cases: [buildSavedCase('saved'), buildCase()], initialUrl });

test.each(['/history', '/statistics', '/settings', '/case/saved'])(
  '%s shows the way back to the active case',
  async (path) => {
    await launchDuringCase(path);

    await pressButton(/Resume active case/);

    expect(screen.getByTestId('cycle-time')).toBeOnTheScreen();
  },
);

test("a saved case's editor does not follow a tapped notification to the live screen", async () => {
  const { notifications } = await launchDuringCase('/case/saved');
  await openEvent('Epinephrine');

  await runInApp(() => notifications.emitTap());

  expect(screen.queryByTestId('dose-input')).toBeNull();
  expect(screen.getByTestId('cycle-time')).toBeOnTheScreen();
});

test("a saved case's Restore does not follow to the live screen", async () => {
  await launchDuringCase('/case/saved');
  await openEvent('Epinephrine');
  await pressButton('Delete');

  await pressButton(/Resume active case/);

  expect(screen.queryByText('Restore')).toBeNull();
});

test.each([
  ['/case/saved', '/history'],
  ['/live/causes', '/live'],
])('Back from the link %s leads to %s', async (path, expectedPath) => {
  await launchDuringCase(path);

  await pressButton('Back');

  expect(screen).toHavePathname(expectedPath);
});

test.each([
  ['/history', 'listClosedCases'],
  ['/statistics', 'listCaseSummaries'],
  ['/case/saved', 'loadCase'],
])('%s shows a loading state during %s', async (initialUrl, operationName) => {
  const storage = {
    ...createInMemoryStorage(),
    [operationName]: () => new Promise(() => undefined),
  };

  await launchApp({ storage, initialUrl });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Statistics follows an edit made after it was opened', async () => {
  await launchApp({ cases: ['first', 'second'].map(buildSavedCase), initialUrl: '/statistics' });
  expect(screen.getByTestId('rosc-rate')).toHaveTextContent('0%');
  await openTab('History');
  await pressElement(screen.getAllByTestId('history-case')[0]);
  await pressTestId('edit-case');
  await selectOption('ROSC');
  await confirmSheet();

  await pressButton('Back');
  await openTab('Statistics');

  expect(screen.getByTestId('rosc-rate')).toHaveTextContent('50%');
});
