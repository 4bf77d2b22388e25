import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import {
  advanceTo,
  getButton,
  getTimelineDescriptions,
  launchApp,
  pressButton,
  pressTestId,
  renderApp,
  restartApp,
  runInApp,
  startAdultCase,
} from '../app-driver';
import { buildCase } from '../case-builder';
import { createTestServices } from '../fakes/test-services';

test.each([
  '/',
  '/history',
  '/settings',
  '/live',
  '/live/causes',
  '/pediatric-setup',
  '/case/1',
  '/unknown',
])('the link %s does not bypass the disclaimer', async (initialUrl) => {
  await renderApp(createTestServices(), initialUrl);

  expect(screen.getAllByRole('button')).toEqual([getButton('I understand')]);
});

test('the disclaimer is not shown again once accepted', async () => {
  const services = await renderApp();
  await pressButton('I understand');

  await restartApp(services);

  expect(getButton('Adult arrest')).toBeEnabled();
});

test('notification permission is requested after the disclaimer and not again in a case', async () => {
  const notifications = createFakeNotifications('undetermined');
  await renderApp(createTestServices({ notifications }));
  expect(notifications.permissionRequestCount).toBe(0);

  await pressButton('I understand');
  await pressButton('Adult arrest');

  expect(notifications.permissionRequestCount).toBe(1);
});

test('a link to the live screen without an active case opens Home', async () => {
  await launchApp({ initialUrl: '/live' });

  expect(getButton('Adult arrest')).toBeEnabled();
});

test('acceptance 8: the elapsed time includes the minute that the app was closed', async () => {
  const services = await startAdultCase();
  await advanceTo(20);

  await restartApp(services, 60);
  await pressButton(/Resume active case/);

  expect(screen.getByTestId('elapsed-time')).toHaveTextContent('01:20');
});

test('no case can be started while one is active', async () => {
  await restartApp(await startAdultCase());

  expect(getButton('Adult arrest')).toBeDisabled();
  expect(getButton('Pediatric arrest')).toBeDisabled();
});

test('an entry can be undone after a restart', async () => {
  const services = await startAdultCase();
  await pressTestId('log-shock');
  await pressTestId('log-epinephrine');
  await restartApp(services);
  await pressButton(/Resume active case/);

  await pressTestId('undo-event');

  expect(getTimelineDescriptions()).toEqual(['Shock 1 · 200 J']);
});

test('leaving the live screen ends nothing', async () => {
  const { audio, keepAwake } = await startAdultCase();

  await runInApp(() => router.back());
  await advanceTo(120);

  expect(screen.getByText('Adult · rhythm check due')).toBeOnTheScreen();
  expect(audio).toMatchObject({ metronome: { isMuted: false }, playedTones: ['cycle_end'] });
  expect(keepAwake.isEnabled).toBe(true);
});

test('a tapped notification opens the live case', async () => {
  const { notifications } = await restartApp(await startAdultCase());

  await runInApp(() => notifications.emitTap());

  expect(screen.getByTestId('cycle-time')).toBeOnTheScreen();
});

test('a notification that launches the app opens the live case', async () => {
  const notifications = createFakeNotifications();
  notifications.subscribeToTap = (listener) => {
    listener();
    return jest.fn();
  };

  await launchApp({ notifications, cases: [buildCase()] });

  expect(screen.getByTestId('cycle-time')).toBeOnTheScreen();
});
