import {
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { alertTypeSchema, type Alert, type AlertType } from '@/domain/arrest-case';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { AlertPreferences, NotificationPermission, Notifications } from './interfaces';
import { buildChannel, buildContent, getChannelId } from './notification-content';
import { ignoreFailure } from './ignore-failure';
import { createTaskQueue } from './task-queue';

/**
 * A failed call counts as `denied`, so that the user is warned. Android 13 and later also report
 * `denied` before the first request, so that status must not prevent `requestPermission`.
 */
function readPermission(
  response: Promise<NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  return response.then(
    ({ status }) => status,
    () => 'denied',
  );
}

/** Idempotent. After a failure, Android delivers on the library's fallback channel. */
async function createChannel(alertType: AlertType, preferences: AlertPreferences): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(
    getChannelId(alertType, preferences),
    buildChannel(alertType, preferences),
  ).catch(ignoreFailure);
}

async function scheduleAlert(
  { alertType, deadlineAtMs }: Alert,
  preferences: AlertPreferences,
): Promise<void> {
  // iOS truncates the trigger to a whole second, which would deliver before the deadline.
  const triggerAtMs = Math.ceil(deadlineAtMs / 1000) * 1000;
  if (triggerAtMs <= Date.now()) return;

  await createChannel(alertType, preferences);
  await scheduleNotificationAsync({
    identifier: alertType,
    content: buildContent(alertType, preferences),
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: triggerAtMs,
      channelId: getChannelId(alertType, preferences),
    },
  });
}

export function createNotifications(): Notifications {
  const enqueueTask = createTaskQueue();

  // The handler applies only in the foreground, where the app gives its own alert.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => readPermission(getPermissionsAsync()),
    async requestPermission() {
      // Android shows the permission prompt only after a channel exists.
      await Promise.all(
        alertTypeSchema.options.map((alertType) => createChannel(alertType, DEFAULT_SETTINGS)),
      );
      return readPermission(
        requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },
    openSystemSettings() {
      Linking.openSettings().catch(ignoreFailure);
    },
    replaceSchedule: (alerts, preferences) =>
      enqueueTask(async () => {
        // If cancelling fails, each new request still replaces the one with its identifier.
        await cancelAllScheduledNotificationsAsync().catch(ignoreFailure);
        for (const alert of alerts) await scheduleAlert(alert, preferences).catch(ignoreFailure);
        // A delivered "dose is overdue" must not stay in the tray after the dose or the case.
        await dismissAllNotificationsAsync();
      }),
    subscribeToTap(listener) {
      function handleTap(): void {
        clearLastNotificationResponse();
        listener();
      }
      const subscription = addNotificationResponseReceivedListener(handleTap);
      // The event of a tap that launched the app was emitted before any listener existed.
      if (getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}
