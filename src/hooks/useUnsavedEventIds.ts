import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '@/providers/AppProvider';
import type { WriteQueueState } from '@/services/storage/write-queue';

function selectUnsavedEventIds({ hasFailed, pendingWrites }: WriteQueueState): string[] {
  if (!hasFailed) return [];
  return pendingWrites.flatMap((write) =>
    write.operation === 'save_case' ? write.change.changedEvents.map(({ id }) => id) : [],
  );
}

/** Returns the IDs of the events in and behind a failed write. */
export function useUnsavedEventIds(): readonly string[] {
  return useStore(useStores().writeQueue, useShallow(selectUnsavedEventIds));
}
