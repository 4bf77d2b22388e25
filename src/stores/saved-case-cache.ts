import { QueryClient } from '@tanstack/react-query';

import type { ArrestCase } from '@/domain/arrest-case';
import type { StorageWrite } from '@/services/storage/write-queue';

/** The prefix of every query over all closed cases. A commit that affects one invalidates them. */
export const CLOSED_CASES_QUERY_KEY = ['closed-cases'] as const;

/** The case store keeps this entry current, so it is never invalidated. */
export function getCaseQueryKey(caseId: string): readonly ['case', string] {
  return ['case', caseId];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        // The one retry gets a new database connection.
        retry: 1,
        retryDelay: 0,
        // `getCaseChange` compares events by identity, which structural sharing would replace.
        structuralSharing: false,
      },
    },
  });
}

export function affectsClosedCases(write: StorageWrite): boolean {
  return write.operation === 'save_case'
    ? write.change.affectsClosedCase
    : write.operation === 'delete_case';
}

/** Maps the ID of each case with queued writes to its latest version, or `null` if it is deleted. */
export function getPendingCases(
  pendingWrites: readonly StorageWrite[],
): Map<string, ArrestCase | null> {
  const pendingCases = new Map<string, ArrestCase | null>();
  for (const write of pendingWrites) {
    if (write.operation === 'delete_case') pendingCases.set(write.caseId, null);
    if (write.operation === 'save_case') {
      pendingCases.set(write.change.arrestCase.id, write.change.arrestCase);
    }
  }
  return pendingCases;
}
