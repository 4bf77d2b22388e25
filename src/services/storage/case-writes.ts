import type { CaseChange } from '@/domain/case-change';

import { CASES_TABLE, serializeCase } from './case-rows';
import {
  ALERTS_TABLE,
  CAUSES_TABLE,
  CHECKLIST_TABLE,
  serializeAlert,
  serializeCauses,
  serializeChecklist,
} from './child-rows';
import { runTransaction } from './connection';
import type { Connection, SqlRow } from './connection';
import { EVENTS_TABLE, serializeEvent } from './event-rows';
import { upsertRows } from './upsert';
import type { Table } from './upsert';

/** Writes `change` in one transaction. Logging events takes two statements within it. */
export function writeCaseChange(connection: Connection, change: CaseChange): Promise<void> {
  const { arrestCase, changedEvents, removedEvents, changedAlerts } = change;
  const caseId = arrestCase.id;
  // Moving the start changes `elapsed_sec` in every row.
  const eventRows = (change.hasStartMoved ? arrestCase.events : changedEvents)
    .filter(({ detail }) => detail.type !== 'unreadable')
    .map((event) => serializeEvent(arrestCase, event));
  const alertRows = changedAlerts.map((alert) => serializeAlert(caseId, alert));
  const hasCauseChanged = [...changedEvents, ...removedEvents].some(
    ({ detail }) => detail.type === 'cause',
  );

  return runTransaction(connection, async () => {
    await upsertRows(connection, CASES_TABLE, [serializeCase(arrestCase)]);
    for (const { id } of removedEvents) {
      await connection.runAsync('DELETE FROM events WHERE case_id = ? AND id = ?', [caseId, id]);
    }
    await upsertRows(connection, EVENTS_TABLE, eventRows);
    await upsertRows(connection, ALERTS_TABLE, alertRows);
    if (hasCauseChanged) {
      await replaceRows(connection, CAUSES_TABLE, caseId, serializeCauses(arrestCase));
    }
    if (change.hasChecklistChanged) {
      await replaceRows(connection, CHECKLIST_TABLE, caseId, serializeChecklist(arrestCase));
    }
  });
}

/** Deletes the case with its child rows, then empties the WAL, which still holds their text. */
export async function eraseCase(connection: Connection, caseId: string): Promise<void> {
  await connection.runAsync('DELETE FROM cases WHERE id = ?', [caseId]);
  // secure_delete misses the copies that B-tree rebalancing leaves in unused parts of a page.
  // VACUUM can fail while other writes would succeed, as it needs room for a copy of the database.
  // That must not block a live case's writes; the next deletion runs it again.
  await connection.execAsync('VACUUM').catch(() => undefined);
  const checkpoint = await connection.getFirstAsync('PRAGMA wal_checkpoint(TRUNCATE)', []);
  if (checkpoint?.busy !== 0) {
    throw new Error(`wal_checkpoint must return busy = 0, received ${checkpoint?.busy}`);
  }
}

async function replaceRows(
  connection: Connection,
  table: Table,
  caseId: string,
  rows: readonly SqlRow[],
): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table.name} WHERE case_id = ?`, [caseId]);
  await upsertRows(connection, table, rows);
}
