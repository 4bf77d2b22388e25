import { z } from 'zod';

import type { ArrestCase } from '@/domain/arrest-case';
import { eventDetailSchema } from '@/domain/case-event';
import type { CaseEvent } from '@/domain/case-event';
import { getElapsedSec } from '@/domain/timers';

import { countSchema, serializeTimestamp, timestampSchema } from './column-values';
import type { SqlRow } from './connection';
import type { Table } from './upsert';

export const EVENTS_TABLE: Table = { name: 'events', keyColumns: ['case_id', 'id'] };

/** The table is STRICT, so an otherwise unreadable row still has these types. */
const typedColumnsSchema = z.object({
  id: z.string(),
  group_id: z.string(),
  sequence: z.number(),
  detail: z.string(),
});
const editedAtSchema = timestampSchema.nullable();
const elapsedSecSchema = countSchema.catch(0);

export function serializeEvent(arrestCase: ArrestCase, event: CaseEvent): SqlRow {
  const { type, ...detail } = event.detail;
  return {
    case_id: arrestCase.id,
    id: event.id,
    group_id: event.groupId,
    sequence: event.sequence,
    type,
    at: serializeTimestamp(event.atMs),
    elapsed_sec: getElapsedSec(arrestCase.startedAtMs, event.atMs),
    edited_at: serializeTimestamp(event.editedAtMs),
    detail: JSON.stringify(detail),
  };
}

/** Returns an `unreadable` event if the row's JSON or times fail validation. */
export function parseEventRow(row: SqlRow, startedAtMs: number): CaseEvent {
  const { id, group_id: groupId, sequence, detail } = typedColumnsSchema.parse(row);
  try {
    return {
      id,
      groupId,
      sequence,
      atMs: timestampSchema.parse(row.at),
      editedAtMs: editedAtSchema.parse(row.edited_at),
      detail: eventDetailSchema.parse({ ...JSON.parse(detail), type: row.type }),
    };
  } catch {
    const atMs =
      timestampSchema.safeParse(row.at).data ??
      startedAtMs + elapsedSecSchema.parse(row.elapsed_sec) * 1000;
    return { id, groupId, sequence, atMs, editedAtMs: null, detail: { type: 'unreadable' } };
  }
}
