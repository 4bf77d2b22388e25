import type { ArrestCase } from './arrest-case';
import { PHASE_EVENT_TYPES, hasEventType } from './case-event';
import type { CaseEvent, Drug, EventType, Rhythm } from './case-event';
import { CAUSE_CODES } from './causes';
import type { CauseAssessment } from './causes';
import type { Patient } from './patient';

export type CasePhase = 'cpr' | 'post_rosc' | 'closed';

export interface Dose {
  drug: Drug;
  doseMg: number | null;
  atMs: number;
}

/** Returns the events of the given types in chronological order. */
export function getEvents<Type extends EventType>(
  arrestCase: ArrestCase,
  ...types: readonly Type[]
): CaseEvent<Type>[] {
  return arrestCase.events.filter((event) => hasEventType(event, ...types));
}

/** Returns the doses of the given drugs in chronological order. */
export function getDoses(arrestCase: ArrestCase, ...drugs: readonly Drug[]): Dose[] {
  return getEvents(arrestCase, 'drug').flatMap(({ detail, atMs }) =>
    detail.drug !== 'other' && drugs.includes(detail.drug)
      ? [{ drug: detail.drug, doseMg: detail.doseMg, atMs }]
      : [],
  );
}

export function getLastDoseAtMs(arrestCase: ArrestCase, drug: Drug): number | null {
  return getDoses(arrestCase, drug).at(-1)?.atMs ?? null;
}

export function getLastEpinephrineAtMs(arrestCase: ArrestCase): number | null {
  return getLastDoseAtMs(arrestCase, 'epinephrine');
}

export function getPatient(arrestCase: ArrestCase): Patient {
  return getEvents(arrestCase, 'patient').at(-1)?.detail.patient ?? arrestCase.initialPatient;
}

/** Returns the first rhythm of the arrest. The organized rhythm logged with a ROSC is not one. */
export function getFirstRhythm(arrestCase: ArrestCase): Rhythm | null {
  // Correcting the outcome turns the ROSC event into a termination.
  const endGroupIds = getEvents(arrestCase, 'rosc', 'terminate').map(({ groupId }) => groupId);
  const event = getEvents(arrestCase, 'rhythm').find(
    ({ groupId }) => !endGroupIds.includes(groupId),
  );
  return event?.detail.rhythm ?? null;
}

export function getLastRhythm(arrestCase: ArrestCase): Rhythm | null {
  const detail = getEvents(arrestCase, 'rhythm', 'rearrest').at(-1)?.detail;
  // A rhythm from before a re-arrest no longer describes the patient.
  return detail?.type === 'rhythm' ? detail.rhythm : null;
}

/** Returns the final ROSC or the termination, or `null` during CPR. */
export function getEndEvent(arrestCase: ArrestCase): CaseEvent | null {
  const event = getEvents(arrestCase, ...PHASE_EVENT_TYPES).at(-1);
  return event && event.detail.type !== 'rearrest' ? event : null;
}

export function getPhase(arrestCase: ArrestCase): CasePhase {
  if (arrestCase.status !== 'active') return 'closed';
  return getEndEvent(arrestCase) ? 'post_rosc' : 'cpr';
}

/** Returns the time of the latest event, and at least the time the case was started. */
export function getLastActivityAtMs(arrestCase: ArrestCase): number {
  return Math.max(arrestCase.createdAtMs, arrestCase.events.at(-1)?.atMs ?? 0);
}

/** Returns `null` during CPR. A closed case whose end event is unreadable ends at its last event. */
export function getEndedAtMs(arrestCase: ArrestCase): number | null {
  const endEvent = getEndEvent(arrestCase);
  if (endEvent) return endEvent.atMs;
  return arrestCase.status === 'active' ? null : getLastActivityAtMs(arrestCase);
}

/** Returns the most recently entered readable event, which need not be the latest in time. */
export function getLastEnteredEvent(arrestCase: ArrestCase): CaseEvent | null {
  let lastEntered: CaseEvent | null = null;
  for (const event of arrestCase.events) {
    if (event.detail.type === 'unreadable') continue;
    if (!lastEntered || event.sequence > lastEntered.sequence) lastEntered = event;
  }
  return lastEntered;
}

/** Returns the case with only the events that precede `eventId`. */
export function getCaseBeforeEvent(arrestCase: ArrestCase, eventId: string): ArrestCase {
  const eventIndex = arrestCase.events.findIndex((event) => event.id === eventId);
  return { ...arrestCase, events: arrestCase.events.slice(0, eventIndex) };
}

/** Returns what the suggestion for `eventId` rests on: earlier treatment, and the patient as now known. */
export function getSuggestionBasis(arrestCase: ArrestCase, eventId: string): ArrestCase {
  const { events } = getCaseBeforeEvent(arrestCase, eventId);
  return {
    ...arrestCase,
    initialPatient: getPatient(arrestCase),
    events: events.filter(({ detail }) => detail.type !== 'patient'),
  };
}

/** Returns all ten causes, in the order of `CAUSE_CODES`. */
export function getCauseAssessments(arrestCase: ArrestCase): CauseAssessment[] {
  const causeEvents = getEvents(arrestCase, 'cause');
  return CAUSE_CODES.map((code) => {
    const assessment: CauseAssessment = {
      code,
      status: 'not_assessed',
      note: '',
      updatedAtMs: null,
    };
    for (const { detail, atMs } of causeEvents) {
      if (detail.code !== code) continue;
      assessment.status = detail.status ?? assessment.status;
      assessment.note = detail.note ?? assessment.note;
      assessment.updatedAtMs = atMs;
    }
    return assessment;
  });
}
