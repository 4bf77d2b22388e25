import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { Alert } from '@/domain/arrest-case';

export interface RhythmPromptState {
  /** The cycle-end alert whose rhythm sheet has yet to be answered or dismissed. */
  pendingAlert: Alert | null;
  /** Whether text is being typed outside a sheet. The rhythm sheet waits for it. */
  isTyping: boolean;
  setPendingAlert: (alert: Alert | null) => void;
  setTyping: (isTyping: boolean) => void;
}

export type RhythmPromptStore = StoreApi<RhythmPromptState>;

export function createRhythmPromptStore(): RhythmPromptStore {
  return createStore<RhythmPromptState>((set) => ({
    pendingAlert: null,
    isTyping: false,
    setPendingAlert: (pendingAlert) => set({ pendingAlert }),
    setTyping: (isTyping) => set({ isTyping }),
  }));
}
