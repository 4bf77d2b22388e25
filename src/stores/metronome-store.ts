import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock';

import type { SettingsStore } from './settings-store';

const RHYTHM_CHECK_PAUSE_MS = 10_000;

export interface MetronomeState {
  /** The case that the metronome runs for. A case loaded at launch is silent until it is resumed. */
  caseId: string | null;
  isMuted: boolean;
  /** The end of the rhythm-check pause, or `null` outside one. */
  pauseEndsAtMs: number | null;
  startMetronome: (caseId: string) => void;
  toggleMute: () => void;
  startPause: () => void;
  endPause: () => void;
}

export type MetronomeStore = StoreApi<MetronomeState>;

export function createMetronomeStore(clock: Clock, settingsStore: SettingsStore): MetronomeStore {
  const store = createStore<MetronomeState>((set, get) => ({
    caseId: null,
    isMuted: false,
    pauseEndsAtMs: null,
    startMetronome(caseId) {
      if (get().caseId === caseId) return;
      set({ caseId, isMuted: !settingsStore.getState().settings.soundOn, pauseEndsAtMs: null });
    },
    toggleMute: () => set({ isMuted: !get().isMuted }),
    startPause: () => set({ pauseEndsAtMs: clock.getNowMs() + RHYTHM_CHECK_PAUSE_MS }),
    endPause: () => set({ pauseEndsAtMs: null }),
  }));

  settingsStore.subscribe(({ settings }, previous) => {
    if (settings.soundOn !== previous.settings.soundOn)
      store.setState({ isMuted: !settings.soundOn });
  });

  return store;
}
