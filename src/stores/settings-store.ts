import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, completeSettingsPatch } from '@/domain/settings';
import type { Settings } from '@/domain/settings';
import type { WriteQueue } from '@/services/storage/write-queue';

export interface SettingsState {
  settings: Settings;
  updateSettings: (patch: Partial<Settings>) => void;
  /** Applies stored settings. Changes made while storage was unavailable take precedence. */
  hydrateSettings: (storedSettings: Settings) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(writeQueue: WriteQueue): SettingsStore {
  let changesSinceLaunch: Partial<Settings> = {};

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    updateSettings(requestedPatch) {
      const patch = completeSettingsPatch(get().settings, requestedPatch);
      changesSinceLaunch = { ...changesSinceLaunch, ...patch };
      set({ settings: { ...get().settings, ...patch } });
      writeQueue.getState().enqueueWrite({ operation: 'save_settings', patch });
    },
    hydrateSettings(storedSettings) {
      set({ settings: { ...storedSettings, ...changesSinceLaunch } });
    },
  }));
}
