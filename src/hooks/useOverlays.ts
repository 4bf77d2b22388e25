import type { ReactElement } from 'react';

import { useStores } from '@/providers/AppProvider';

interface OverlayActions {
  /** `content` must render a `Sheet`. It replaces the open sheet. */
  openSheet: (content: ReactElement) => void;
  /** Returns `false` if the sheet was already closing. */
  closeSheet: () => boolean;
  /** `content` must render a `Dialog`. */
  openDialog: (content: ReactElement) => void;
  /** Returns `false` if the dialog was already closing. */
  closeDialog: () => boolean;
}

/** Each returned function keeps its identity across renders. */
export function useOverlays(): OverlayActions {
  const { sheetStore, dialogStore } = useStores();
  return {
    openSheet: sheetStore.getState().openOverlay,
    closeSheet: sheetStore.getState().closeOverlay,
    openDialog: dialogStore.getState().openOverlay,
    closeDialog: dialogStore.getState().closeOverlay,
  };
}
