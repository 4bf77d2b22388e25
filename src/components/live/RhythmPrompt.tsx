import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RhythmSheet } from '@/components/sheets/RhythmSheet';
import type { Alert } from '@/domain/arrest-case';
import { useActiveCase } from '@/hooks/useActiveCase';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices, useStores } from '@/providers/AppProvider';
import { isAlertLate } from '@/stores/sync/alert-sync';

/** Opens the rhythm sheet when a cycle ends, or as soon afterwards as that discards no entry. */
export function RhythmPrompt(): ReactNode {
  const arrestCase = useActiveCase();
  const { clock } = useServices();
  const { deviceStore, dialogStore, metronomeStore, rhythmPromptStore, sheetStore } = useStores();
  const { openSheet } = useOverlays();
  const { pendingAlert, isTyping, setPendingAlert } = useStore(rhythmPromptStore);
  const hasSheet = useStore(sheetStore, (state) => state.overlay !== null);
  const hasDialog = useStore(dialogStore, (state) => state.overlay !== null);
  const isInForeground = useStore(deviceStore, (state) => state.isInForeground);
  const isBlocked = hasSheet || hasDialog || isTyping || !isInForeground;
  const deferredAlertRef = useRef<Alert | null>(null);

  useEffect(() => {
    if (!pendingAlert || !arrestCase) return;
    if (isBlocked) {
      deferredAlertRef.current = pendingAlert;
      return;
    }
    // By the time a deferred sheet opens, the team may be compressing again.
    const isOnTime =
      deferredAlertRef.current !== pendingAlert && !isAlertLate(pendingAlert, clock.getNowMs());
    if (isOnTime) metronomeStore.getState().startPause();
    setPendingAlert(null);
    openSheet(<RhythmSheet arrestCase={arrestCase} />);
  }, [arrestCase, clock, isBlocked, metronomeStore, openSheet, pendingAlert, setPendingAlert]);

  return null;
}
