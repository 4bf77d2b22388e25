import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '@/providers/AppProvider';
import type { WriteQueueState } from '@/services/storage/write-queue';
import { affectsClosedCases, getPendingCases } from '@/stores/saved-case-cache';

function selectUnsavedCaseIds({ hasFailed, pendingWrites }: WriteQueueState): string[] {
  return hasFailed ? [...getPendingCases(pendingWrites.filter(affectsClosedCases)).keys()] : [];
}

/** Returns the IDs of the closed cases in and behind a failed write. */
export function useUnsavedCaseIds(): readonly string[] {
  return useStore(useStores().writeQueue, useShallow(selectUnsavedCaseIds));
}
