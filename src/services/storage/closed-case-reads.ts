import { z } from 'zod';

import { outcomeSchema } from '@/domain/arrest-case';
import { rhythmSchema } from '@/domain/case-event';
import type { CaseListItem, CaseSummary } from '@/domain/case-summary';
import { patientTypeSchema } from '@/domain/patient';

import { parseCaseListRow } from './case-rows';
import { countSchema, serializeTimestamp } from './column-values';
import type { Connection } from './connection';
import type { CaseCursor } from './storage';

/** The condition must match that of the partial index `closed_cases_by_start`. */
const FROM_CLOSED_CASES = `FROM cases WHERE resolved_status <> 'active'`;

// The cursor's stored `started_at` is its sort key even if invalid. `startedAtMs` takes over once
// the cursor's case is deleted.
const AFTER_CURSOR = `
  AND (started_at, id) < (coalesce((SELECT started_at FROM cases WHERE id = ?), ?), ?)`;

const caseSummarySchema = z.object({
  patientType: patientTypeSchema,
  startedAtMs: z.number(),
  durationSec: countSchema,
  outcome: outcomeSchema,
  firstRhythm: rhythmSchema.nullable(),
  firstShockSec: countSchema.nullable(),
  firstEpinephrineSec: countSchema.nullable(),
  shockCount: countSchema,
});

export async function readClosedCaseCount(connection: Connection): Promise<number> {
  const row = await connection.getFirstAsync(
    `SELECT count(*) AS case_count ${FROM_CLOSED_CASES}`,
    [],
  );
  return countSchema.parse(row?.case_count);
}

export async function readClosedCasePage(
  connection: Connection,
  limit: number,
  cursor: CaseCursor | null,
): Promise<CaseListItem[]> {
  const rows = await connection.getAllAsync(
    `SELECT id, resolved_status, created_at, started_at, duration_sec, label,
            patient_type, weight_kg, is_weight_estimated
     ${FROM_CLOSED_CASES} ${cursor ? AFTER_CURSOR : ''}
     ORDER BY started_at DESC, id DESC LIMIT ?`,
    cursor ? [cursor.id, serializeTimestamp(cursor.startedAtMs), cursor.id, limit] : [limit],
  );
  return rows.map(parseCaseListRow);
}

/**
 * Returns the summaries in no particular order, and skips a row that fails validation. SQLite
 * builds one JSON value, since converting every column of every row to JavaScript is slower.
 */
export async function readCaseSummaries(connection: Connection): Promise<CaseSummary[]> {
  const row = await connection.getFirstAsync(
    `SELECT json_group_array(json_object(
       'patientType', patient_type,
       'startedAtMs', CAST(round(unixepoch(started_at, 'subsec') * 1000) AS INTEGER),
       'durationSec', duration_sec,
       'outcome', resolved_status,
       'firstRhythm', first_rhythm,
       'firstShockSec', first_shock_sec,
       'firstEpinephrineSec', first_epinephrine_sec,
       'shockCount', shock_count
     )) AS summaries ${FROM_CLOSED_CASES}`,
    [],
  );
  const summaries: unknown[] = JSON.parse(z.string().parse(row?.summaries));
  return summaries.flatMap((summary) => caseSummarySchema.safeParse(summary).data ?? []);
}
