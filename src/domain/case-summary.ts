import type { ArrestCase, Outcome } from './arrest-case';
import type { Rhythm } from './case-event';
import { getDoses, getEndedAtMs, getEvents, getFirstRhythm, getPatient } from './case-queries';
import type { Patient, PatientType } from './patient';
import { getElapsedSec } from './timers';

/** A closed case as History lists it. */
export interface CaseListItem {
  id: string;
  patient: Patient;
  startedAtMs: number;
  durationSec: number;
  outcome: Outcome;
  label: string | null;
}

/** Times are seconds from the start of the arrest, or `null` if the case has no such event. */
export interface TreatmentMetrics {
  firstRhythm: Rhythm | null;
  firstShockSec: number | null;
  firstEpinephrineSec: number | null;
  shockCount: number;
}

/** A closed case as Statistics counts it. */
export interface CaseSummary extends TreatmentMetrics {
  patientType: PatientType;
  startedAtMs: number;
  durationSec: number;
  outcome: Outcome;
}

export function getTreatmentMetrics(arrestCase: ArrestCase): TreatmentMetrics {
  const shocks = getEvents(arrestCase, 'shock');
  const [firstShock] = shocks;
  const [firstDose] = getDoses(arrestCase, 'epinephrine');
  return {
    firstRhythm: getFirstRhythm(arrestCase),
    firstShockSec: firstShock ? getElapsedSec(arrestCase.startedAtMs, firstShock.atMs) : null,
    firstEpinephrineSec: firstDose ? getElapsedSec(arrestCase.startedAtMs, firstDose.atMs) : null,
    shockCount: shocks.length,
  };
}

/** Returns `null` for an active case. */
export function getCaseListItem(arrestCase: ArrestCase): CaseListItem | null {
  const { id, status, startedAtMs, label } = arrestCase;
  const endedAtMs = getEndedAtMs(arrestCase);
  if (status === 'active' || endedAtMs === null) return null;
  const durationSec = getElapsedSec(startedAtMs, endedAtMs);
  return { id, patient: getPatient(arrestCase), startedAtMs, durationSec, outcome: status, label };
}
