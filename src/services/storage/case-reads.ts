import type { ArrestCase } from '@/domain/arrest-case';
import { sortEvents } from '@/domain/case-event';

import { parseCaseRow, parseCurrentPatient } from './case-rows';
import { parseAlertRows, parseChecklistRows } from './child-rows';
import type { Connection, SqlRow } from './connection';
import { parseEventRow } from './event-rows';
import { recoverPatient } from './patient-recovery';

export async function readCase(connection: Connection, caseId: string): Promise<ArrestCase | null> {
  const caseRow = await connection.getFirstAsync('SELECT * FROM cases WHERE id = ?', [caseId]);
  return caseRow ? readCaseContents(connection, caseRow) : null;
}

export async function readActiveCase(connection: Connection): Promise<ArrestCase | null> {
  const caseRow = await connection.getFirstAsync(
    `SELECT * FROM cases WHERE resolved_status = 'active'
     ORDER BY created_at DESC, id DESC LIMIT 1`,
    [],
  );
  return caseRow ? readCaseContents(connection, caseRow) : null;
}

async function readCaseContents(connection: Connection, caseRow: SqlRow): Promise<ArrestCase> {
  const emptyCase = parseCaseRow(caseRow);
  const eventRows = await connection.getAllAsync(
    `SELECT id, group_id, sequence, type, at, elapsed_sec, edited_at, detail
     FROM events WHERE case_id = ?`,
    [emptyCase.id],
  );
  const checklistRows = await connection.getAllAsync(
    'SELECT key, done_at FROM post_rosc_items WHERE case_id = ?',
    [emptyCase.id],
  );
  const alertRows = await connection.getAllAsync(
    `SELECT alert_type, deadline_at, is_acknowledged
     FROM fired_alerts WHERE case_id = ? ORDER BY rowid`,
    [emptyCase.id],
  );
  const arrestCase = {
    ...emptyCase,
    events: sortEvents(eventRows.map((row) => parseEventRow(row, emptyCase.startedAtMs))),
    checklistDoneAtMs: parseChecklistRows(checklistRows),
    firedAlerts: parseAlertRows(alertRows),
  };
  return recoverPatient(arrestCase, parseCurrentPatient(caseRow));
}
