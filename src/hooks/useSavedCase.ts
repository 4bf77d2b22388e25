import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ArrestCase } from '@/domain/arrest-case';
import { useServices, useStores } from '@/providers/AppProvider';
import { getCaseQueryKey, getPendingCases } from '@/stores/saved-case-cache';

/** Loads a case so that commands can run on it. The data is `null` if `caseId` is unknown. */
export function useSavedCase(caseId: string): UseQueryResult<ArrestCase | null> {
  const { storage } = useServices();
  const { writeQueue } = useStores();
  return useQuery({
    queryKey: getCaseQueryKey(caseId),
    queryFn() {
      const pendingCase = getPendingCases(writeQueue.getState().pendingWrites).get(caseId);
      return pendingCase === undefined ? storage.loadCase(caseId) : pendingCase;
    },
  });
}
