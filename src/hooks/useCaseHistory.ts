import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyCaseListOverrides } from '@/domain/case-history';
import type { CaseListItem } from '@/domain/case-summary';
import { useServices } from '@/providers/AppProvider';
import type { CaseCursor, Storage } from '@/services/storage/storage';
import { CLOSED_CASES_QUERY_KEY } from '@/stores/saved-case-cache';

import { useCaseListOverrides } from './useCaseListOverrides';

const PAGE_SIZE = 30;

interface HistoryPage {
  items: CaseListItem[];
  /** The number of stored closed cases. Only the first page reads it. */
  totalCount: number | null;
}

export interface CaseHistory {
  /** The loaded cases, newest first. */
  items: readonly CaseListItem[];
  /** Includes the cases that are not loaded. */
  totalCount: number;
  status: 'pending' | 'error' | 'success';
  loadNextPage: () => void;
  retryFailedRead: () => void;
}

async function readHistoryPage(storage: Storage, cursor: CaseCursor | null): Promise<HistoryPage> {
  // Both reads are requested together, so that no write commits between them.
  const [items, totalCount] = await Promise.all([
    storage.listClosedCases(PAGE_SIZE, cursor),
    cursor === null ? storage.countClosedCases() : null,
  ]);
  return { items, totalCount };
}

/** Reads the closed cases in pages, and applies the changes that those pages do not yet contain. */
export function useCaseHistory(): CaseHistory {
  const { storage } = useServices();
  const overrides = useCaseListOverrides();
  const { data, status, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [...CLOSED_CASES_QUERY_KEY, 'history'],
      queryFn: ({ pageParam }) => readHistoryPage(storage, pageParam),
      initialPageParam: null as CaseCursor | null,
      getNextPageParam: ({ items }) => (items.length === PAGE_SIZE ? items.at(-1) : null),
    });

  const { items, totalCount } = useMemo(() => {
    const storedItems = data?.pages.flatMap((page) => page.items) ?? [];
    const storedCount = data?.pages[0]?.totalCount ?? 0;
    const items = applyCaseListOverrides(storedItems, overrides, hasNextPage);
    return { items, totalCount: storedCount + items.length - storedItems.length };
  }, [data, overrides, hasNextPage]);

  return {
    items,
    totalCount,
    status,
    loadNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    retryFailedRead: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}
