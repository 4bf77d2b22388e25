import { logEvents, undoEventGroup } from '@/domain/event-commands';
import { startApp } from '@/stores/start-app';

import { ADULT, START_MS, getTimestampMs } from './case-builder';
import { createTestServices } from './fakes/test-services';

// Operates the stores without any screen, on fake services and a fake clock.

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
});

export const advanceTo = (elapsedSec) =>
  jest.advanceTimersByTimeAsync(getTimestampMs(elapsedSec) - Date.now());
/** Moves the clock without running a timer, as while the app is suspended. */
export const jumpTo = (elapsedSec) => jest.setSystemTime(getTimestampMs(elapsedSec));

async function launchApp(serviceOverrides) {
  const services = createTestServices(serviceOverrides);
  const stores = startApp(services);
  await jest.advanceTimersByTimeAsync(0);
  const getCase = () => stores.caseStore.getState().activeCase;
  const runCommand = (command) => stores.caseStore.getState().applyCommand(getCase().id, command);
  return {
    ...stores,
    ...services,
    getCase,
    runCommand,
    logEvent: (detail) => runCommand(logEvents([detail])),
    undoLastEvent: () => runCommand(undoEventGroup(getCase().events.at(-1).groupId)),
    updateSettings: stores.settingsStore.getState().updateSettings,
    getNotificationTimesSec: () =>
      Object.fromEntries(
        services.notifications.scheduledAlerts.map(({ alertType, deadlineAtMs }) => [
          alertType,
          (deadlineAtMs - START_MS) / 1000,
        ]),
      ),
  };
}

export async function startCase() {
  const app = await launchApp();
  app.caseStore.getState().startCase(ADULT);
  app.metronomeStore.getState().startMetronome(app.getCase().id);
  return app;
}

export async function restartAt({ storage }, elapsedSec) {
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  jumpTo(elapsedSec);
  return launchApp({ storage });
}
