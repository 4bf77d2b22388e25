import { useEffect, useState } from 'react';

import type { CaseListOverrides } from '@/domain/case-history';
import { getCaseListItem } from '@/domain/case-summary';
import { useStores } from '@/providers/AppProvider';
import type { StorageWrite } from '@/services/storage/write-queue';
import { affectsClosedCases, getPendingCases } from '@/stores/saved-case-cache';

/** Ignores the writes of the active case, so that a tap on the live screen renders nothing here. */
function getOverrides(writes: readonly StorageWrite[]): CaseListOverrides {
  const pendingCases = getPendingCases(writes.filter(affectsClosedCases));
  return new Map(
    [...pendingCases].map(([id, arrestCase]) => [id, arrestCase && getCaseListItem(arrestCase)]),
  );
}

/**
 * Returns the latest version of each closed case that had a queued write while the caller was
 * mounted. An entry is kept after its commit, since the loaded pages are stale until their refetch.
 */
export function useCaseListOverrides(): CaseListOverrides {
  const { writeQueue } = useStores();
  const [overrides, setOverrides] = useState(() =>
    getOverrides(writeQueue.getState().pendingWrites),
  );

  useEffect(
    () =>
      writeQueue.subscribe(({ pendingWrites }, previousState) => {
        const newWrites = pendingWrites.slice(previousState.pendingWrites.length);
        const newOverrides = getOverrides(newWrites);
        if (newOverrides.size === 0) return;
        setOverrides((previousOverrides) => new Map([...previousOverrides, ...newOverrides]));
      }),
    [writeQueue],
  );

  return overrides;
}
