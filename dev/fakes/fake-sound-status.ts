import { createStore } from 'zustand/vanilla';

import type { SoundStatus, SoundStatusMonitor } from '@/services/device/interfaces';

export interface FakeSoundStatus extends SoundStatusMonitor {
  toggleFlag: (flag: keyof SoundStatus) => void;
}

export function createFakeSoundStatus(): FakeSoundStatus {
  const store = createStore<SoundStatus>(() => ({ isSilent: false, isVolumeLow: false }));
  return {
    subscribeToStatus(listener) {
      listener(store.getState());
      return store.subscribe((status) => listener(status));
    },
    refreshStatus: () => store.setState({}),
    toggleFlag: (flag) => store.setState((status) => ({ [flag]: !status[flag] })),
  };
}
