import { useStore } from 'zustand';

import { useStores } from '@/providers/AppProvider';
import type { SettingsState } from '@/stores/settings-store';

export function useSettings(): Pick<SettingsState, 'settings' | 'updateSettings'> {
  return useStore(useStores().settingsStore);
}
