import type { ChecklistKey, Outcome } from './arrest-case';
import type { EventDetail } from './case-event';
import {
  getCauseAssessments,
  getEndEvent,
  getLastActivityAtMs,
  getPatient,
  getPhase,
} from './case-queries';
import { findStartTimeError } from './case-validation';
import type { CauseCode, CauseStatus } from './causes';
import type { CaseCommand } from './command';
import { logEvents, undoEventGroup } from './event-commands';
import { isSamePatient } from './patient';
import type { Patient } from './patient';
import { createFailure, createSuccess } from './result';

const END_EVENT_DETAILS: Record<Outcome, EventDetail> = {
  rosc: { type: 'rosc' },
  terminated: { type: 'terminate' },
};

/** Applies `commands` in order as one change. The first failure discards them all. */
export function combineCommands(...commands: readonly CaseCommand[]): CaseCommand {
  return (arrestCase, context) => {
    let result = createSuccess(arrestCase);
    for (const command of commands) {
      if (!result.isOk) break;
      result = command(result.value, context);
    }
    return result;
  };
}

export function moveStart(startedAtMs: number): CaseCommand {
  return (arrestCase) => {
    if (startedAtMs === arrestCase.startedAtMs) return createSuccess(arrestCase);
    const message = findStartTimeError(arrestCase, startedAtMs);
    return message ? createFailure(message) : createSuccess({ ...arrestCase, startedAtMs });
  };
}

/** Logs a change of patient type or weight, and nothing if neither differs. */
export function changePatient(patient: Patient): CaseCommand {
  return (arrestCase, context) =>
    isSamePatient(patient, getPatient(arrestCase))
      ? createSuccess(arrestCase)
      : logEvents([{ type: 'patient', patient }])(arrestCase, context);
}

/** Logs a change to the status or the note of a cause, and nothing if the value is the same. */
export function assessCause(
  code: CauseCode,
  change: { status: CauseStatus } | { note: string },
): CaseCommand {
  return (arrestCase, context) => {
    const current = getCauseAssessments(arrestCase).find((assessment) => assessment.code === code);
    const isUnchanged =
      'status' in change
        ? change.status === current?.status
        : change.note.trim() === current?.note.trim();
    return isUnchanged
      ? createSuccess(arrestCase)
      : logEvents([{ type: 'cause', code, ...change }])(arrestCase, context);
  };
}

/** Closes a case that is waiting on Post-ROSC. */
export function closeAfterRosc(): CaseCommand {
  return (arrestCase) =>
    getPhase(arrestCase) === 'post_rosc'
      ? createSuccess({ ...arrestCase, status: 'rosc' })
      : createFailure('Log ROSC before saving the case.');
}

/** Reverses the closing of a case: a termination is removed, and a ROSC is kept. */
export function reopenCase(): CaseCommand {
  return (arrestCase, context) => {
    const endEvent = getEndEvent(arrestCase);
    return endEvent?.detail.type === 'terminate'
      ? undoEventGroup(endEvent.groupId)(arrestCase, context)
      : createSuccess({ ...arrestCase, status: 'active' });
  };
}

/** Closes a case that was left running, at the time of its last event. */
export function closeAtLastActivity(outcome: Outcome): CaseCommand {
  return (arrestCase, context) => {
    const logEndEvent = logEvents([END_EVENT_DETAILS[outcome]], getLastActivityAtMs(arrestCase));
    const result = logEndEvent(arrestCase, context);
    return result.isOk ? createSuccess({ ...result.value, status: outcome }) : result;
  };
}

/** Changes the outcome of a closed case, and its end event with it. */
export function correctOutcome(outcome: Outcome): CaseCommand {
  return (arrestCase, { nowMs }) => {
    if (arrestCase.status === 'active') return createFailure('This case is still active.');
    if (arrestCase.status === outcome) return createSuccess(arrestCase);

    const endEvent = getEndEvent(arrestCase);
    const events = arrestCase.events.map((event) =>
      event === endEvent
        ? { ...event, detail: END_EVENT_DETAILS[outcome], editedAtMs: nowMs }
        : event,
    );
    return createSuccess({ ...arrestCase, status: outcome, events });
  };
}

/** A blank `text` removes the label. */
export function setLabel(text: string): CaseCommand {
  return (arrestCase) => createSuccess({ ...arrestCase, label: text.trim() === '' ? null : text });
}

export function setChecklistItem(key: ChecklistKey, isDone: boolean): CaseCommand {
  return (arrestCase, { nowMs }) =>
    createSuccess({
      ...arrestCase,
      checklistDoneAtMs: { ...arrestCase.checklistDoneAtMs, [key]: isDone ? nowMs : null },
    });
}
