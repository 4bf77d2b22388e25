import { Platform } from 'react-native';

export const AndroidImportance = { HIGH: 6 };
export const AndroidNotificationPriority = { MAX: 'max' };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

function createInitialState() {
  return {
    /** Android 13 reports `denied` before the first request. */
    permissionStatus: Platform.OS === 'android' ? 'denied' : 'undetermined',
    promptResponse: 'granted',
    channels: new Map(),
    scheduledRequests: new Map(),
    deliveredIds: new Set(),
    foregroundHandler: null,
    lastResponse: null,
    responseListeners: new Set<(response: object) => void>(),
  };
}

export const notificationState = createInitialState();

export const getPermissionsAsync = jest.fn(async () => ({
  status: notificationState.permissionStatus,
}));

export const requestPermissionsAsync = jest.fn(async () => {
  const isPromptShown = Platform.OS === 'ios' || notificationState.channels.size > 0;
  if (isPromptShown) notificationState.permissionStatus = notificationState.promptResponse;
  return { status: notificationState.permissionStatus };
});

/** An existing channel keeps its settings. */
export const setNotificationChannelAsync = jest.fn(async (channelId, channel) => {
  const { channels } = notificationState;
  if (!channels.has(channelId)) channels.set(channelId, channel);
});

/** iOS truncates the date to a second and rejects a past one. Android drops a past one. */
export const scheduleNotificationAsync = jest.fn(async (request) => {
  const { date } = request.trigger;
  const deliveryAtMs = Platform.OS === 'ios' ? Math.floor(date / 1000) * 1000 : date;
  if (deliveryAtMs > Date.now()) {
    notificationState.scheduledRequests.set(request.identifier, { ...request, deliveryAtMs });
  } else if (Platform.OS === 'ios') {
    throw new Error('time interval must be greater than 0');
  }
  return request.identifier;
});

export const cancelAllScheduledNotificationsAsync = jest.fn(async () => {
  notificationState.scheduledRequests.clear();
});

export const dismissAllNotificationsAsync = jest.fn(async () => {
  notificationState.deliveredIds.clear();
});

export function setNotificationHandler(handler) {
  notificationState.foregroundHandler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationState.responseListeners.add(listener);
  return { remove: () => notificationState.responseListeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return notificationState.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationState.lastResponse = null;
}

export function tapNotification() {
  const response = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
  notificationState.lastResponse = response;
  notificationState.responseListeners.forEach((listener) => listener(response));
}

export function resetNotificationsMock() {
  Object.assign(notificationState, createInitialState());
}
