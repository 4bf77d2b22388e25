import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { ScreenReader } from '@/services/device/interfaces';

export interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: (ToastMessage & { id: number }) | null;
  /** Replaces the current toast. */
  showToast: (toast: ToastMessage) => void;
  dismissToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

const TOAST_DURATION_MS = 8000;

export function createToastStore(screenReader: ScreenReader): ToastStore {
  let toastCount = 0;
  let dismissTimeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast(toast) {
      clearTimeout(dismissTimeout);
      dismissTimeout = setTimeout(get().dismissToast, TOAST_DURATION_MS);
      toastCount += 1;
      set({ toast: { ...toast, id: toastCount } });
      screenReader.announceMessage(toast.message);
    },
    dismissToast: () => set({ toast: null }),
  }));
}
