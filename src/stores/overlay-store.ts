import type { ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

/** How long a control that has just appeared or disappeared absorbs the rest of a double tap. */
export const PRESS_GUARD_MS = 400;

export interface Overlay {
  id: number;
  content: ReactElement;
  /** A closing overlay stays mounted, so that it lets no press through to the screen below. */
  isClosing: boolean;
}

export interface OverlayState {
  overlay: Overlay | null;
  /** Replaces the current content. */
  openOverlay: (content: ReactElement) => void;
  /** Returns `false` if the overlay was already closing, as on the second tap of a double tap. */
  closeOverlay: () => boolean;
  /** Unmounts the content at once, without the closing phase. */
  removeOverlay: () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

/** Holds one overlay layer. The app has two: the sheet, and the dialog above it. */
export function createOverlayStore(): OverlayStore {
  let overlayCount = 0;
  let removeTimeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<OverlayState>((set, get) => ({
    overlay: null,
    openOverlay(content) {
      clearTimeout(removeTimeout);
      overlayCount += 1;
      set({ overlay: { id: overlayCount, content, isClosing: false } });
    },
    closeOverlay() {
      const { overlay, removeOverlay } = get();
      if (!overlay || overlay.isClosing) return false;
      removeTimeout = setTimeout(removeOverlay, PRESS_GUARD_MS);
      set({ overlay: { ...overlay, isClosing: true } });
      return true;
    },
    removeOverlay: () => set({ overlay: null }),
  }));
}
