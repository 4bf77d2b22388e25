import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { CaseSummary } from '@/domain/case-summary';
import { useServices } from '@/providers/AppProvider';
import { CLOSED_CASES_QUERY_KEY } from '@/stores/saved-case-cache';

/** Reads one row per closed case. A screen without focus rereads them only when it regains it. */
export function useCaseSummaries(): UseQueryResult<CaseSummary[]> {
  const { storage } = useServices();
  return useQuery({
    queryKey: [...CLOSED_CASES_QUERY_KEY, 'summaries'],
    queryFn: () => storage.listCaseSummaries(),
    subscribed: useIsFocused(),
  });
}
