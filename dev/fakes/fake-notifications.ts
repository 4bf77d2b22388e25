import type { Alert } from '@/domain/arrest-case';
import type {
  AlertPreferences,
  NotificationPermission,
  Notifications,
} from '@/services/device/interfaces';

import { createEventChannel } from './event-channel';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  permissionRequestCount: number;
  scheduledAlerts: readonly Alert[];
  preferences: AlertPreferences | null;
  emitTap: () => void;
}

/** Records the schedule and delivers nothing. Its user grants every request. */
export function createFakeNotifications(
  permission: NotificationPermission = 'granted',
): FakeNotifications {
  const taps = createEventChannel();
  const fake: FakeNotifications = {
    permission,
    permissionRequestCount: 0,
    scheduledAlerts: [],
    preferences: null,
    emitTap: taps.emit,
    subscribeToTap: taps.subscribe,
    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.permissionRequestCount += 1;
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.permission;
    },
    openSystemSettings() {
      fake.permission = 'granted';
    },
    async replaceSchedule(alerts, preferences) {
      fake.scheduledAlerts = alerts;
      fake.preferences = preferences;
    },
  };
  return fake;
}
