import type { ArrestCase } from './arrest-case';
import { isShockableRhythm } from './case-event';
import { getDoses, getEvents, getLastEpinephrineAtMs, getPatient } from './case-queries';
import { ANTIARRHYTHMICS } from './clinical-constants';
import type { PatientType } from './patient';
import { getCycleStartedAtMs, getCycleState, getEpinephrineState } from './timers';
import type { EpinephrineIntervals, Urgency } from './timers';
import { hasShockForRhythm } from './treatment-queries';

export interface NextStep {
  text: string;
  urgency: Urgency;
}

const CPR_CUES: Record<PatientType, { basicAirway: string; advancedAirway: string }> = {
  adult: { basicAirway: 'CPR 30:2', advancedAirway: '1 breath every 6 s' },
  pediatric: { basicAirway: 'CPR 15:2 (2 rescuers)', advancedAirway: '1 breath every 2–3 s' },
};

/** Returns the cue of the first rule that matches. No rule suggests termination. */
export function getNextStep(
  arrestCase: ArrestCase,
  intervals: EpinephrineIntervals,
  nowMs: number,
): NextStep {
  const cycleStartedAtMs = getCycleStartedAtMs(arrestCase);
  const cycle = getCycleState(cycleStartedAtMs, nowMs);
  const epinephrine = getEpinephrineState(getLastEpinephrineAtMs(arrestCase), intervals, nowMs);
  const currentArrest = getCaseSinceRearrest(arrestCase);
  const lastFinding = getEvents(currentArrest, 'rhythm', 'shock').at(-1)?.detail;

  if (cycle.urgency !== 'critical' && isShockPending(currentArrest, cycleStartedAtMs)) {
    return { text: 'Shock', urgency: 'warning' };
  }
  if (cycle.urgency === 'critical' || !lastFinding) {
    return { text: 'Check rhythm', urgency: cycle.urgency };
  }
  if (cycle.urgency === 'warning') return { text: 'Prepare for rhythm check', urgency: 'warning' };

  const isEpinephrineDue = epinephrine
    ? epinephrine.urgency !== 'normal'
    : hasNonShockableRhythm(currentArrest) || getEvents(arrestCase, 'shock').length >= 2;
  if (isEpinephrineDue)
    return { text: 'Epinephrine due', urgency: epinephrine?.urgency ?? 'normal' };

  // An AED reports no rhythm, so a shock with no rhythm after it counts as a shockable rhythm.
  const isShockable = lastFinding.type === 'shock' || isShockableRhythm(lastFinding.rhythm);
  if (isShockable && isAntiarrhythmicDue(arrestCase)) {
    return { text: 'Consider antiarrhythmic', urgency: 'normal' };
  }

  const { basicAirway, advancedAirway } = CPR_CUES[getPatient(arrestCase).patientType];
  return { text: hasAdvancedAirway(arrestCase) ? advancedAirway : basicAirway, urgency: 'normal' };
}

function getCaseSinceRearrest(arrestCase: ArrestCase): ArrestCase {
  const rearrestIndex = arrestCase.events.findLastIndex(({ detail }) => detail.type === 'rearrest');
  return { ...arrestCase, events: arrestCase.events.slice(rearrestIndex + 1) };
}

function isShockPending(arrestCase: ArrestCase, cycleStartedAtMs: number): boolean {
  const rhythmEvent = getEvents(arrestCase, 'rhythm').at(-1);
  return (
    rhythmEvent !== undefined &&
    rhythmEvent.atMs >= cycleStartedAtMs &&
    isShockableRhythm(rhythmEvent.detail.rhythm) &&
    !hasShockForRhythm(arrestCase, rhythmEvent.atMs)
  );
}

function hasNonShockableRhythm(arrestCase: ArrestCase): boolean {
  return getEvents(arrestCase, 'rhythm').some(({ detail }) => !isShockableRhythm(detail.rhythm));
}

function isAntiarrhythmicDue(arrestCase: ArrestCase): boolean {
  const shocks = getEvents(arrestCase, 'shock');
  const [firstDose, secondDose] = getDoses(arrestCase, ...ANTIARRHYTHMICS);
  if (!firstDose) return shocks.length >= 3;
  return !secondDose && shocks.filter(({ atMs }) => atMs > firstDose.atMs).length >= 2;
}

function hasAdvancedAirway(arrestCase: ArrestCase): boolean {
  return getEvents(arrestCase, 'procedure').some(
    ({ detail }) => detail.procedure === 'intubation' || detail.procedure === 'supraglottic_airway',
  );
}
