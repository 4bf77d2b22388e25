import type { ArrestCase } from './arrest-case';
import type { Drug, Route } from './case-event';
import { getDoses, getEvents, getPatient } from './case-queries';
import { ANTIARRHYTHMICS } from './clinical-constants';
import { calculateDose } from './dosing';
import type { DoseSuggestion } from './dosing';
import { formatAmount, formatCount } from './formatting';
import { DRUG_LABELS } from './labels';
import { calculateShockEnergy } from './shock-energy';
import type { EnergySuggestion } from './shock-energy';
import { getElapsedSec } from './timers';

const RECENT_DOSE_SEC = 60;
const RECENT_SHOCK_MS = 30_000;

export function getNextDoseNumber(arrestCase: ArrestCase, drug: Drug): number {
  return getDoses(arrestCase, drug).length + 1;
}

export function suggestNextDose(arrestCase: ArrestCase, drug: Drug): DoseSuggestion {
  return calculateDose(drug, getPatient(arrestCase), getNextDoseNumber(arrestCase, drug));
}

export function suggestNextShock(
  arrestCase: ArrestCase,
  adultShockJoules: number,
): EnergySuggestion {
  const previousJoules = getEvents(arrestCase, 'shock').map(({ detail }) => detail.joules);
  return calculateShockEnergy(getPatient(arrestCase), previousJoules, adultShockJoules);
}

/** Returns the antiarrhythmic last used in the case, and amiodarone at first. */
export function getCurrentAntiarrhythmic(arrestCase: ArrestCase): Drug {
  return getDoses(arrestCase, ...ANTIARRHYTHMICS).at(-1)?.drug ?? 'amiodarone';
}

/** Returns whichever of IV and IO a dose or an access procedure used last, else IV. */
export function getDefaultRoute(arrestCase: ArrestCase): Route {
  const accessRoutes = getEvents(arrestCase, 'drug', 'procedure')
    .map(({ detail }) => (detail.type === 'drug' ? detail.route : detail.procedure))
    .filter((access) => access === 'iv' || access === 'io');
  return accessRoutes.at(-1) ?? 'iv';
}

/** Whether a dose is so recent that another tap is more likely a mistake than a new dose. */
export function isRecentDose(doseAtMs: number | null, nowMs: number): boolean {
  return doseAtMs !== null && getElapsedSec(doseAtMs, nowMs) < RECENT_DOSE_SEC;
}

/** Whether a shock was logged after `rhythmAtMs` or in the 30 s before it. */
export function hasShockForRhythm(arrestCase: ArrestCase, rhythmAtMs: number): boolean {
  return getEvents(arrestCase, 'shock').some(({ atMs }) => atMs >= rhythmAtMs - RECENT_SHOCK_MS);
}

export interface DoseTotal {
  drug: Drug;
  doseCount: number;
  /** `null` if any dose has no recorded amount: a partial sum would understate the total. */
  totalMg: number | null;
}

/** Returns a total for each antiarrhythmic that was given. */
export function getAntiarrhythmicTotals(arrestCase: ArrestCase): DoseTotal[] {
  return ANTIARRHYTHMICS.flatMap((drug) => {
    const doses = getDoses(arrestCase, drug);
    const totalMg = doses.reduce<number | null>(
      (sum, { doseMg }) => (sum === null || doseMg === null ? null : sum + doseMg),
      0,
    );
    return doses.length > 0 ? [{ drug, doseCount: doses.length, totalMg }] : [];
  });
}

/** Returns "Amiodarone 450 mg given", or "Amiodarone 2 doses given" without a known total. */
export function describeDoseTotal({ drug, doseCount, totalMg }: DoseTotal): string {
  const amount = totalMg === null ? formatCount(doseCount, 'dose') : formatAmount(totalMg, 'mg');
  return `${DRUG_LABELS[drug]} ${amount} given`;
}
