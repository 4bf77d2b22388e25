import { Linking, Platform } from 'react-native';
import {
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  notificationState,
  requestPermissionsAsync,
  resetNotificationsMock,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  tapNotification,
} from '../../../test/library-mocks/expo-notifications';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/library-mocks/expo-notifications'),
);

const NOW_MS = Date.UTC(2026, 0, 15, 12);
const PREFERENCES = { soundOn: true, vibrationOn: true };
const CYCLE_END = { alertType: 'cycle_end', deadlineAtMs: NOW_MS + 120_000 };
const REMINDER = { alertType: 'epinephrine_reminder', deadlineAtMs: NOW_MS + 240_000 };

let notifications;

function getScheduledIds() {
  return [...notificationState.scheduledRequests.keys()];
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllMocks();
  resetNotificationsMock();
  notifications = createNotifications();
});

describe('replaceSchedule', () => {
  test('removes delivered notifications from the tray', async () => {
    notificationState.deliveredIds.add('epinephrine_limit');

    await notifications.replaceSchedule([], PREFERENCES);

    expect(notificationState.deliveredIds.size).toBe(0);
  });

  test('schedules each alert for its deadline', async () => {
    await notifications.replaceSchedule([CYCLE_END, REMINDER], PREFERENCES);

    expect([...notificationState.scheduledRequests.values()]).toMatchObject([
      { deliveryAtMs: CYCLE_END.deadlineAtMs, content: { sound: 'cycle_end.wav' } },
      { deliveryAtMs: REMINDER.deadlineAtMs, content: { sound: 'epinephrine_reminder.wav' } },
    ]);
  });

  test('rounds a deadline up to a whole second', async () => {
    await notifications.replaceSchedule([{ ...CYCLE_END, deadlineAtMs: NOW_MS + 1 }], PREFERENCES);

    expect(notificationState.scheduledRequests.get('cycle_end').deliveryAtMs).toBe(NOW_MS + 1000);
  });

  test('skips a deadline that has passed', async () => {
    await notifications.replaceSchedule([{ ...CYCLE_END, deadlineAtMs: NOW_MS }], PREFERENCES);

    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('cancels notifications from an earlier launch', async () => {
    await notifications.replaceSchedule([REMINDER], PREFERENCES);

    await createNotifications().replaceSchedule([CYCLE_END], PREFERENCES);

    expect(getScheduledIds()).toEqual(['cycle_end']);
  });

  test('leaves nothing scheduled when the case ends during an earlier call', async () => {
    await Promise.all([
      notifications.replaceSchedule([CYCLE_END, REMINDER], PREFERENCES),
      notifications.replaceSchedule([], PREFERENCES),
    ]);

    expect(getScheduledIds()).toEqual([]);
  });

  test('schedules the remaining alerts after one is rejected', async () => {
    scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));

    await notifications.replaceSchedule([CYCLE_END, REMINDER], PREFERENCES);

    expect(getScheduledIds()).toEqual(['epinephrine_reminder']);
  });

  test('schedules after cancelling is rejected', async () => {
    cancelAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('Failed to cancel'));

    await notifications.replaceSchedule([CYCLE_END], PREFERENCES);

    expect(getScheduledIds()).toEqual(['cycle_end']);
  });
});

if (Platform.OS === 'android') {
  describe('Android channels', () => {
    test.each([
      [
        { soundOn: true, vibrationOn: false },
        { sound: 'cycle_end.wav', enableVibrate: false },
      ],
      [
        { soundOn: false, vibrationOn: true },
        { sound: null, enableVibrate: true },
      ],
      [
        { soundOn: false, vibrationOn: false },
        { sound: null, enableVibrate: false },
      ],
    ])('follow a change of preferences to %j', async (preferences, expectedChannel) => {
      await notifications.replaceSchedule([CYCLE_END], PREFERENCES);

      await notifications.replaceSchedule([CYCLE_END], preferences);

      const { channelId } = notificationState.scheduledRequests.get('cycle_end').trigger;
      expect(notificationState.channels.get(channelId)).toMatchObject(expectedChannel);
    });

    test('have one tone each', async () => {
      await notifications.replaceSchedule([CYCLE_END, REMINDER], PREFERENCES);

      const sounds = [...notificationState.channels.values()].map((channel) => channel.sound);
      expect(sounds).toEqual(['cycle_end.wav', 'epinephrine_reminder.wav']);
    });

    test('do not prevent scheduling when their creation is rejected', async () => {
      setNotificationChannelAsync.mockRejectedValueOnce(new Error('React context lost'));

      await notifications.replaceSchedule([CYCLE_END], PREFERENCES);

      expect(getScheduledIds()).toEqual(['cycle_end']);
    });
  });
}

describe('permission', () => {
  test.each(['granted', 'denied', 'undetermined'])('getPermission returns %s', async (status) => {
    notificationState.permissionStatus = status;

    expect(await notifications.getPermission()).toBe(status);
  });

  test.each(['granted', 'denied'])('requestPermission returns the response %s', async (status) => {
    notificationState.promptResponse = status;

    expect(await notifications.requestPermission()).toBe(status);
  });

  test.each([
    ['getPermission', getPermissionsAsync],
    ['requestPermission', requestPermissionsAsync],
  ])('%s returns denied when the library rejects', async (methodName, libraryFunction) => {
    libraryFunction.mockRejectedValueOnce(new Error('Permissions module not found'));

    expect(await notifications[methodName]()).toBe('denied');
  });

  test("openSystemSettings opens the app's settings page", () => {
    Linking.openSettings.mockResolvedValueOnce(undefined);

    notifications.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToTap', () => {
  const onTap = jest.fn();

  test('reports each tap', () => {
    notifications.subscribeToTap(onTap);

    tapNotification();
    tapNotification();

    expect(onTap).toHaveBeenCalledTimes(2);
  });

  test('reports the tap that launched the app', () => {
    tapNotification();

    notifications.subscribeToTap(onTap);

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  test('does not repeat a reported tap to a later subscriber', () => {
    notifications.subscribeToTap(jest.fn());
    tapNotification();

    notifications.subscribeToTap(onTap);

    expect(onTap).not.toHaveBeenCalled();
  });

  test('returns a function that unsubscribes', () => {
    const unsubscribe = notifications.subscribeToTap(onTap);

    unsubscribe();
    tapNotification();

    expect(onTap).not.toHaveBeenCalled();
  });
});

test('presents nothing in the foreground', async () => {
  expect(await notificationState.foregroundHandler.handleNotification()).toEqual({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});
