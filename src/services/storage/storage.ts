import type { ArrestCase } from '@/domain/arrest-case';
import type { CaseChange } from '@/domain/case-change';
import type { CaseListItem, CaseSummary } from '@/domain/case-summary';
import type { Settings } from '@/domain/settings';

/** The last item of the previous page. */
export type CaseCursor = Pick<CaseListItem, 'id' | 'startedAtMs'>;

/**
 * Persistent storage. Operations run in call order. Each write is atomic and idempotent, and has
 * reached the disk when its promise resolves. The operation after a failure opens a new connection.
 */
export interface Storage {
  /** Returns the default for each setting that is not stored or fails validation. */
  loadSettings(): Promise<Settings>;
  /** Writes only the settings in `patch`. */
  saveSettings(patch: Partial<Settings>): Promise<void>;

  loadCase(caseId: string): Promise<ArrestCase | null>;
  /** Returns the most recently created active case. */
  loadActiveCase(): Promise<ArrestCase | null>;
  /** Adds, updates and deletes the changed events, and rewrites the derived fields. */
  saveCase(change: CaseChange): Promise<void>;
  /** Erases the case and its text from the database files. */
  deleteCase(caseId: string): Promise<void>;

  countClosedCases(): Promise<number>;
  /** Returns up to `limit` closed cases after `cursor`, newest first. Reads no events. */
  listClosedCases(limit: number, cursor: CaseCursor | null): Promise<CaseListItem[]>;
  /** Returns one row per valid closed case, in no particular order. Reads no events. */
  listCaseSummaries(): Promise<CaseSummary[]>;
}
