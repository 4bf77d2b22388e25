import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/services/storage/storage';
import type { WriteQueue } from '@/services/storage/write-queue';

import type { CaseStore } from './case-store';
import { getPendingCases } from './saved-case-cache';
import type { SettingsStore } from './settings-store';

export interface HydrationState {
  status: 'loading' | 'loaded' | 'failed';
  /** Reads the settings and the active case from storage. Never rejects. */
  hydrateStores: () => Promise<void>;
}

export type HydrationStore = StoreApi<HydrationState>;

export function createHydrationStore(
  storage: Storage,
  writeQueue: WriteQueue,
  settingsStore: SettingsStore,
  caseStore: CaseStore,
): HydrationStore {
  async function hydrateActiveCase(): Promise<void> {
    // With case writes queued, storage may still list as active a case that was closed in memory.
    const hasPendingCases = getPendingCases(writeQueue.getState().pendingWrites).size > 0;
    if (caseStore.getState().activeCase || hasPendingCases) return;
    const storedCase = await storage.loadActiveCase();
    if (storedCase) caseStore.getState().hydrateActiveCase(storedCase);
  }

  const store = createStore<HydrationState>((set) => ({
    status: 'loading',
    async hydrateStores() {
      try {
        settingsStore.getState().hydrateSettings(await storage.loadSettings());
        await hydrateActiveCase();
        set({ status: 'loaded' });
      } catch {
        set({ status: 'failed' });
      }
    },
  }));

  // An emptied queue proves that storage works. It is also the moment to look for an older active
  // case, which remains when a case was started while storage was unavailable.
  writeQueue.subscribe(({ pendingWrites }) => {
    const { status, hydrateStores } = store.getState();
    const isHydrationNeeded = status === 'failed' || !caseStore.getState().activeCase;
    if (pendingWrites.length === 0 && isHydrationNeeded) void hydrateStores();
  });

  return store;
}
