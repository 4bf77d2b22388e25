import type { ArrestCase } from './arrest-case';
import type { CaseCommand } from './command';
import { PHASE_EVENT_TYPES, eventDetailSchema, hasEventType, sortEvents } from './case-event';
import type { CaseEvent, EventDetail } from './case-event';
import { getEvents } from './case-queries';
import { findEventTimeError, findPhaseMoveError, findPhaseOrderError } from './case-validation';
import { createFailure, createSuccess } from './result';
import type { Result } from './result';

const MISSING_EVENT_MESSAGE = 'That entry was already removed.';

/** Logs the events of one tap at `atMs`, which defaults to now. */
export function logEvents(details: readonly EventDetail[], atMs?: number): CaseCommand {
  return (arrestCase, { nowMs, createId }) => {
    const groupId = createId();
    const firstSequence = getNextSequence(arrestCase);
    const events = details.map((detail, index) => ({
      id: createId(),
      groupId,
      sequence: firstSequence + index,
      // A back-dated weight could precede an older entry, which would then stay in effect.
      atMs: detail.type === 'patient' ? nowMs : (atMs ?? nowMs),
      editedAtMs: null,
      detail,
    }));
    // The follow-up of an earlier ROSC has to be done again.
    const isRosc = details.some(({ type }) => type === 'rosc');
    return insertEvents(
      isRosc ? { ...arrestCase, checklistDoneAtMs: {} } : arrestCase,
      events,
      nowMs,
    );
  };
}

/** Reinserts removed events. They keep their `sequence` unless a newer event has taken it. */
export function restoreEvents(events: readonly CaseEvent[]): CaseCommand {
  return (arrestCase, { nowMs }) => {
    const usedIds = new Set(arrestCase.events.map(({ id }) => id));
    if (events.some(({ id }) => usedIds.has(id))) return createSuccess(arrestCase);

    const usedSequences = new Set(arrestCase.events.map(({ sequence }) => sequence));
    const firstSequence = getNextSequence(arrestCase);
    const restoredEvents = events.some(({ sequence }) => usedSequences.has(sequence))
      ? events.map((event, index) => ({ ...event, sequence: firstSequence + index }))
      : events;
    return insertEvents(arrestCase, restoredEvents, nowMs);
  };
}

/** Changes an event's time, values or both. `changes.detail` must keep the event's type. */
export function editEvent(
  eventId: string,
  changes: { atMs?: number; detail?: EventDetail },
): CaseCommand {
  return (arrestCase, { nowMs }) => {
    const event = arrestCase.events.find(({ id }) => id === eventId);
    if (!event) return createFailure(MISSING_EVENT_MESSAGE);
    if (event.detail.type === 'unreadable') {
      return createFailure('An unreadable entry cannot be changed.');
    }
    const { atMs = event.atMs, detail = event.detail } = changes;
    if (detail.type !== event.detail.type) {
      throw new TypeError(`detail.type must be ${event.detail.type}, received ${detail.type}`);
    }
    const hasMoved = atMs !== event.atMs;
    if (!hasMoved && isSameDetail(detail, event.detail)) return createSuccess(arrestCase);

    const editedEvent = { ...event, atMs, detail, editedAtMs: nowMs };
    const events = arrestCase.events.map((other) => {
      if (other === event) return editedEvent;
      return hasMoved && isRhythmOfRosc(other, event)
        ? { ...other, atMs, editedAtMs: nowMs }
        : other;
    });
    const nextCase = { ...arrestCase, events: sortEvents(events) };
    if (!hasMoved) return createSuccess(nextCase);

    const message =
      findEventTimeError(nextCase, editedEvent, nowMs) ??
      findPhaseMoveError(arrestCase, nextCase, editedEvent);
    return message ? createFailure(message) : createSuccess(nextCase);
  };
}

export function canDeleteEvent(event: CaseEvent): boolean {
  return !hasEventType(event, 'unreadable', ...PHASE_EVENT_TYPES);
}

export function deleteEvent(eventId: string): CaseCommand {
  return (arrestCase) => {
    const event = arrestCase.events.find(({ id }) => id === eventId);
    if (!event) return createFailure(MISSING_EVENT_MESSAGE);
    if (!canDeleteEvent(event)) return createFailure('This entry cannot be deleted.');
    const events = arrestCase.events.filter(({ id }) => id !== eventId);
    return createSuccess({ ...arrestCase, events });
  };
}

/** Removes the events of one tap. Undoing the event that closed a case reopens the case. */
export function undoEventGroup(groupId: string): CaseCommand {
  return (arrestCase) => {
    const events = arrestCase.events.filter(
      (event) => event.groupId !== groupId || event.detail.type === 'unreadable',
    );
    if (events.length === arrestCase.events.length) return createFailure(MISSING_EVENT_MESSAGE);

    const phaseEvents = getEvents(arrestCase, ...PHASE_EVENT_TYPES);
    const undonePhaseEvent = phaseEvents.find((event) => event.groupId === groupId);
    if (!undonePhaseEvent) return createSuccess({ ...arrestCase, events });
    if (undonePhaseEvent !== phaseEvents.at(-1)) {
      return createFailure('Only the latest ROSC, pulse loss or termination can be undone.');
    }
    return createSuccess({ ...arrestCase, events, status: 'active' });
  };
}

function insertEvents(
  arrestCase: ArrestCase,
  events: readonly CaseEvent[],
  nowMs: number,
): Result<ArrestCase> {
  let currentCase = arrestCase;
  for (const event of events) {
    const nextCase: ArrestCase = {
      ...currentCase,
      events: sortEvents([...currentCase.events, event]),
      status: event.detail.type === 'terminate' ? 'terminated' : currentCase.status,
    };
    const message =
      findPhaseOrderError(currentCase, event) ?? findEventTimeError(nextCase, event, nowMs);
    if (message) return createFailure(message);
    currentCase = nextCase;
  }
  return createSuccess(currentCase);
}

/** A ROSC and the organized rhythm logged with it are one observation, so they move together. */
function isRhythmOfRosc(rhythmEvent: CaseEvent, roscEvent: CaseEvent): boolean {
  return (
    roscEvent.detail.type === 'rosc' &&
    rhythmEvent.detail.type === 'rhythm' &&
    rhythmEvent.groupId === roscEvent.groupId &&
    rhythmEvent.atMs === roscEvent.atMs
  );
}

function getNextSequence({ events }: ArrestCase): number {
  return events.reduce((maximum, { sequence }) => Math.max(maximum, sequence), 0) + 1;
}

function isSameDetail(left: EventDetail, right: EventDetail): boolean {
  // Parsing gives both objects the schema's key order.
  return (
    JSON.stringify(eventDetailSchema.parse(left)) === JSON.stringify(eventDetailSchema.parse(right))
  );
}
