import type { ArrestCase } from './arrest-case';
import { PHASE_EVENT_TYPES, hasEventType } from './case-event';
import type { CaseEvent } from './case-event';
import { getCaseBeforeEvent, getEndEvent, getEvents } from './case-queries';
import { describeEventDetail } from './event-description';
import { formatClockTime } from './formatting';

// Each function returns a user-facing message, or `null` if the change is valid.

const MAX_START_OFFSET_HOURS = 6;

function quoteEvent(event: CaseEvent): string {
  return `“${describeEventDetail(event.detail)}” at ${formatClockTime(event.atMs)}`;
}

/** Validates the time of `event`, which `arrestCase` already contains. */
export function findEventTimeError(
  arrestCase: ArrestCase,
  event: CaseEvent,
  nowMs: number,
): string | null {
  if (event.atMs < arrestCase.startedAtMs) {
    const remedy =
      arrestCase.status === 'active'
        ? ' If it began earlier, move the start with the patient button first.'
        : '';
    return `That is before the arrest began at ${formatClockTime(arrestCase.startedAtMs)}.${remedy}`;
  }
  if (event.atMs > nowMs) return 'That time is in the future.';

  const endEvent = getEndEvent(arrestCase);
  if (!endEvent || event.atMs <= endEvent.atMs) return null;
  const isPostRoscEntry =
    endEvent.detail.type === 'rosc' && hasEventType(event, 'note', 'cause', 'patient');
  return isPostRoscEntry
    ? null
    : `That is after the case ended at ${formatClockTime(endEvent.atMs)}.`;
}

/** Validates adding `event` to `arrestCase`: phase events alternate, and each follows all treatment. */
export function findPhaseOrderError(arrestCase: ArrestCase, event: CaseEvent): string | null {
  if (!hasEventType(event, ...PHASE_EVENT_TYPES)) return null;
  if (arrestCase.status !== 'active') return 'This case is already closed.';

  const hasRosc = getEndEvent(arrestCase) !== null;
  const isRearrest = event.detail.type === 'rearrest';
  if (isRearrest && !hasRosc) return 'CPR is already running.';
  if (!isRearrest && hasRosc) return 'ROSC is already logged.';

  const laterEvent = getOrderedEvents(arrestCase).find(({ atMs }) => atMs > event.atMs);
  return laterEvent ? `${quoteEvent(laterEvent)} was logged after it.` : null;
}

/** Validates that an edit keeps a phase event between the same rhythm, shock, drug and phase events. */
export function findPhaseMoveError(
  previousCase: ArrestCase,
  nextCase: ArrestCase,
  event: CaseEvent,
): string | null {
  if (!hasEventType(event, ...PHASE_EVENT_TYPES)) return null;
  const previousPredecessors = getOrderedEvents(getCaseBeforeEvent(previousCase, event.id));
  const nextPredecessors = getOrderedEvents(getCaseBeforeEvent(nextCase, event.id));
  const passedEvent = getOrderedEvents(previousCase).find(
    ({ id }) =>
      previousPredecessors.some((other) => other.id === id) !==
      nextPredecessors.some((other) => other.id === id),
  );
  return passedEvent
    ? `This cannot move past ${quoteEvent(passedEvent)}. Change that entry first.`
    : null;
}

export function findStartTimeError(arrestCase: ArrestCase, startedAtMs: number): string | null {
  const { createdAtMs, events } = arrestCase;
  const [firstEvent] = events;
  if (firstEvent && startedAtMs > firstEvent.atMs) {
    return `The arrest cannot begin after the first entry at ${formatClockTime(firstEvent.atMs)}.`;
  }
  if (startedAtMs > createdAtMs) {
    return `The arrest cannot begin after the case was started at ${formatClockTime(createdAtMs)}.`;
  }
  if (createdAtMs - startedAtMs > MAX_START_OFFSET_HOURS * 3_600_000) {
    return `The start cannot move back more than ${MAX_START_OFFSET_HOURS} hours.`;
  }
  return null;
}

/** Returns the events whose order relative to a phase event is fixed. */
function getOrderedEvents(arrestCase: ArrestCase): CaseEvent[] {
  return getEvents(arrestCase, 'rhythm', 'shock', 'drug', ...PHASE_EVENT_TYPES);
}
