import { z } from 'zod';

import { alertTypeSchema, checklistKeySchema } from '@/domain/arrest-case';
import type { ArrestCase, FiredAlert } from '@/domain/arrest-case';
import { getCauseAssessments } from '@/domain/case-queries';

import { flagSchema, serializeTimestamp, timestampSchema } from './column-values';
import type { SqlRow } from './connection';
import type { Table } from './upsert';

export const CAUSES_TABLE: Table = { name: 'cause_statuses', keyColumns: ['case_id', 'code'] };
export const CHECKLIST_TABLE: Table = { name: 'post_rosc_items', keyColumns: ['case_id', 'key'] };
export const ALERTS_TABLE: Table = {
  name: 'fired_alerts',
  keyColumns: ['case_id', 'alert_type', 'deadline_at'],
};

const checklistRowSchema = z.object({
  key: checklistKeySchema,
  done_at: timestampSchema.nullable(),
});

const alertRowSchema = z
  .object({
    alert_type: alertTypeSchema,
    deadline_at: timestampSchema,
    is_acknowledged: flagSchema,
  })
  .transform((row) => ({
    alertType: row.alert_type,
    deadlineAtMs: row.deadline_at,
    isAcknowledged: row.is_acknowledged,
  }));

/** Returns a row for each cause that has an event. */
export function serializeCauses(arrestCase: ArrestCase): SqlRow[] {
  return getCauseAssessments(arrestCase)
    .filter(({ updatedAtMs }) => updatedAtMs !== null)
    .map(({ code, status, note, updatedAtMs }) => ({
      case_id: arrestCase.id,
      code,
      status,
      note,
      updated_at: serializeTimestamp(updatedAtMs),
    }));
}

export function serializeChecklist(arrestCase: ArrestCase): SqlRow[] {
  return Object.entries(arrestCase.checklistDoneAtMs).map(([key, doneAtMs]) => ({
    case_id: arrestCase.id,
    key,
    is_done: Number(doneAtMs !== null),
    done_at: serializeTimestamp(doneAtMs),
  }));
}

export function serializeAlert(caseId: string, alert: FiredAlert): SqlRow {
  return {
    case_id: caseId,
    alert_type: alert.alertType,
    deadline_at: serializeTimestamp(alert.deadlineAtMs),
    is_acknowledged: Number(alert.isAcknowledged),
  };
}

/** Skips invalid rows, so their items are not ticked. */
export function parseChecklistRows(rows: readonly SqlRow[]): ArrestCase['checklistDoneAtMs'] {
  const validRows = rows.flatMap((row) => checklistRowSchema.safeParse(row).data ?? []);
  return Object.fromEntries(validRows.map((row) => [row.key, row.done_at]));
}

/** Skips invalid rows, so their alerts count as not yet fired. */
export function parseAlertRows(rows: readonly SqlRow[]): FiredAlert[] {
  return rows.flatMap((row) => alertRowSchema.safeParse(row).data ?? []);
}
