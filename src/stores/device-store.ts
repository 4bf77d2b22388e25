import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { NotificationPermission, SoundStatus } from '@/services/device/interfaces';
import type { Services } from '@/services/services';

export interface DeviceState extends SoundStatus {
  isInForeground: boolean;
  hasAudioFailed: boolean;
  /** `null` until it has been read. */
  notificationPermission: NotificationPermission | null;
  requestNotificationPermission: () => Promise<void>;
}

export type DeviceStore = StoreApi<DeviceState>;

/** Mirrors the state of the phone that decides whether an alert reaches the user. */
export function createDeviceStore(services: Services): DeviceStore {
  const { appLifecycle, audio, notifications, soundStatus } = services;
  const store = createStore<DeviceState>((set) => ({
    isInForeground: appLifecycle.isInForeground(),
    isSilent: false,
    isVolumeLow: false,
    hasAudioFailed: false,
    notificationPermission: null,
    async requestNotificationPermission() {
      set({ notificationPermission: await notifications.requestPermission() });
    },
  }));

  async function refreshPermission(): Promise<void> {
    store.setState({ notificationPermission: await notifications.getPermission() });
  }

  soundStatus.subscribeToStatus((status) => store.setState(status));
  audio.subscribeToFailure((hasAudioFailed) => store.setState({ hasAudioFailed }));
  appLifecycle.subscribeToForeground((isInForeground) => {
    store.setState({ isInForeground });
    if (!isInForeground) return;
    soundStatus.refreshStatus();
    void refreshPermission();
  });
  void refreshPermission();

  return store;
}
