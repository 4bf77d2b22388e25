import type { QueryClient } from '@tanstack/react-query';

import { createConsentedDiagnostics } from '@/services/diagnostics';
import type { Diagnostics } from '@/services/diagnostics';
import type { Services } from '@/services/services';
import { createWriteQueue } from '@/services/storage/write-queue';
import type { WriteQueue } from '@/services/storage/write-queue';

import { createCaseStore } from './case-store';
import type { CaseStore } from './case-store';
import { createDeviceStore } from './device-store';
import type { DeviceStore } from './device-store';
import { createFeedback } from './feedback';
import type { Feedback } from './feedback';
import { createHydrationStore } from './hydration-store';
import type { HydrationStore } from './hydration-store';
import { createMetronomeStore } from './metronome-store';
import type { MetronomeStore } from './metronome-store';
import { createOverlayStore } from './overlay-store';
import type { OverlayStore } from './overlay-store';
import { createRhythmPromptStore } from './rhythm-prompt-store';
import type { RhythmPromptStore } from './rhythm-prompt-store';
import { CLOSED_CASES_QUERY_KEY, affectsClosedCases, createQueryClient } from './saved-case-cache';
import { createSettingsStore } from './settings-store';
import type { SettingsStore } from './settings-store';
import { createToastStore } from './toast-store';
import type { ToastStore } from './toast-store';

export interface Stores {
  caseStore: CaseStore;
  settingsStore: SettingsStore;
  hydrationStore: HydrationStore;
  deviceStore: DeviceStore;
  metronomeStore: MetronomeStore;
  rhythmPromptStore: RhythmPromptStore;
  sheetStore: OverlayStore;
  dialogStore: OverlayStore;
  toastStore: ToastStore;
  writeQueue: WriteQueue;
  queryClient: QueryClient;
  feedback: Feedback;
  /** Sends only with the user's consent. */
  diagnostics: Diagnostics;
}

export function createStores(services: Services): Stores {
  const queryClient = createQueryClient();
  const writeQueue = createWriteQueue(services.storage, {
    onCommit(write) {
      if (!affectsClosedCases(write)) return;
      void queryClient.invalidateQueries({ queryKey: CLOSED_CASES_QUERY_KEY });
    },
    onFailure: ({ operation }) => void diagnostics.send('storage_write_failed', { operation }),
  });
  const settingsStore = createSettingsStore(writeQueue);
  const caseStore = createCaseStore(services, writeQueue, queryClient);
  const diagnostics: Diagnostics = createConsentedDiagnostics(
    services.diagnostics,
    () => settingsStore.getState().settings.diagnosticsConsent,
  );

  return {
    caseStore,
    settingsStore,
    hydrationStore: createHydrationStore(services.storage, writeQueue, settingsStore, caseStore),
    deviceStore: createDeviceStore(services),
    metronomeStore: createMetronomeStore(services.clock, settingsStore),
    rhythmPromptStore: createRhythmPromptStore(),
    sheetStore: createOverlayStore(),
    dialogStore: createOverlayStore(),
    toastStore: createToastStore(services.screenReader),
    writeQueue,
    queryClient,
    feedback: createFeedback(services, settingsStore),
    diagnostics,
  };
}
