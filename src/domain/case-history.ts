import { format } from 'date-fns/format';

import type { CaseListItem } from './case-summary';

/** Maps a case ID to its latest list item, or to `null` if the case was deleted or reopened. */
export type CaseListOverrides = ReadonlyMap<string, CaseListItem | null>;

export type HistoryRow =
  { type: 'month'; key: string; title: string } | { type: 'case'; key: string; item: CaseListItem };

/** Returns "Sat, Jan 9 · 14:02", which names a saved case. */
export function formatCaseTitle(startedAtMs: number): string {
  return format(startedAtMs, 'EEE, MMM d · HH:mm');
}

/**
 * Returns `storedItems` with `overrides` applied, newest first. While `hasNextPage` is true, an
 * override older than the last stored item is omitted: it belongs to a page that is not loaded.
 */
export function applyCaseListOverrides(
  storedItems: readonly CaseListItem[],
  overrides: CaseListOverrides,
  hasNextPage: boolean,
): CaseListItem[] {
  const oldestLoadedMs = storedItems.at(-1)?.startedAtMs ?? 0;
  const itemsById = new Map([...storedItems.map((item) => [item.id, item] as const), ...overrides]);
  return [...itemsById.values()]
    .filter((item) => item !== null)
    .filter(({ startedAtMs }) => !hasNextPage || startedAtMs >= oldestLoadedMs)
    .sort((left, right) => right.startedAtMs - left.startedAtMs);
}

/** Inserts a heading before the first case of each local month. `items` must be sorted by start. */
export function getHistoryRows(items: readonly CaseListItem[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let previousTitle: string | null = null;
  for (const item of items) {
    const title = format(item.startedAtMs, 'MMMM yyyy');
    if (title !== previousTitle) rows.push({ type: 'month', key: title, title });
    rows.push({ type: 'case', key: item.id, item });
    previousTitle = title;
  }
  return rows;
}
