import type { ArrestCase } from '@/domain/arrest-case';
import type { CaseEvent } from '@/domain/case-event';
import { getEvents, getPatient } from '@/domain/case-queries';
import { isSamePatient } from '@/domain/patient';
import type { Patient } from '@/domain/patient';

/**
 * Keeps the current patient correct when the latest patient event is unreadable. The readable
 * events alone would then give a superseded type or weight, and doses for the wrong patient.
 * In that case `storedPatient`, the derived copy in the case row, replaces the initial patient, and
 * the superseded patient events load as unreadable. Neither replacement is ever written back.
 */
export function recoverPatient(arrestCase: ArrestCase, storedPatient: Patient): ArrestCase {
  const hasUnreadableEvent = getEvents(arrestCase, 'unreadable').length > 0;
  if (!hasUnreadableEvent || isSamePatient(getPatient(arrestCase), storedPatient))
    return arrestCase;

  const events = arrestCase.events.map((event): CaseEvent =>
    event.detail.type === 'patient' ? { ...event, detail: { type: 'unreadable' } } : event,
  );
  return { ...arrestCase, initialPatient: storedPatient, events };
}
