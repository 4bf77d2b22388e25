import { isShockableRhythm } from './case-event';
import type { CaseSummary } from './case-summary';
import { clampValue } from './clamp';
import { getTimeInterval } from './date-range';
import type { DateRange } from './date-range';
import type { PatientType } from './patient';

export const MIN_CASE_COUNT = 2;
export const FIRST_SHOCK_TARGET_SEC = 120;
export const FIRST_EPINEPHRINE_TARGET_SEC = 300;

export type PatientFilter = PatientType | 'all';

export interface CaseFilter {
  patientFilter: PatientFilter;
  /** `null` for all time. */
  dateRange: DateRange | null;
}

export interface Proportion {
  matchCount: number;
  caseCount: number;
}

export interface MedianTime {
  /** Rounded to a whole second; `null` if `caseCount` is 0. */
  medianSec: number | null;
  caseCount: number;
}

export interface Statistics {
  caseCount: number;
  rosc: Proportion;
  /** The mean, rounded to one decimal place. */
  shocksPerCase: number;
  duration: MedianTime;
  firstShock: MedianTime;
  firstEpinephrine: MedianTime;
  /** Among the cases whose first rhythm is VF or pVT. */
  shockWithinTarget: Proportion;
  /** Among the cases whose first rhythm is PEA or asystole. */
  epinephrineWithinTarget: Proportion;
}

export function filterSummaries(
  summaries: readonly CaseSummary[],
  { patientFilter, dateRange }: CaseFilter,
): CaseSummary[] {
  const { startMs, endMs } = dateRange
    ? getTimeInterval(dateRange)
    : { startMs: -Infinity, endMs: Infinity };
  return summaries
    .filter(({ patientType }) => patientFilter === 'all' || patientType === patientFilter)
    .filter(({ startedAtMs }) => startedAtMs >= startMs && startedAtMs <= endMs);
}

/** Returns `null` for fewer than `MIN_CASE_COUNT` cases. */
export function calculateStatistics(summaries: readonly CaseSummary[]): Statistics | null {
  const caseCount = summaries.length;
  if (caseCount < MIN_CASE_COUNT) return null;

  const totalShockCount = summaries.reduce((sum, { shockCount }) => sum + shockCount, 0);
  return {
    caseCount,
    rosc: calculateProportion(summaries, ({ outcome }) => outcome === 'rosc'),
    shocksPerCase: Math.round((10 * totalShockCount) / caseCount) / 10,
    duration: calculateMedianTime(summaries.map(({ durationSec }) => durationSec)),
    firstShock: calculateMedianTime(summaries.map(({ firstShockSec }) => firstShockSec)),
    firstEpinephrine: calculateMedianTime(
      summaries.map(({ firstEpinephrineSec }) => firstEpinephrineSec),
    ),
    shockWithinTarget: calculateProportion(
      summaries.filter(({ firstRhythm }) => isShockableRhythm(firstRhythm)),
      ({ firstShockSec }) => isWithinTarget(firstShockSec, FIRST_SHOCK_TARGET_SEC),
    ),
    epinephrineWithinTarget: calculateProportion(
      summaries.filter(({ firstRhythm }) => firstRhythm === 'pea' || firstRhythm === 'asystole'),
      ({ firstEpinephrineSec }) =>
        isWithinTarget(firstEpinephrineSec, FIRST_EPINEPHRINE_TARGET_SEC),
    ),
  };
}

/** Returns a whole percentage, or `null` without cases. Only none is 0, and only all is 100. */
export function calculatePercent({ matchCount, caseCount }: Proportion): number | null {
  if (caseCount === 0) return null;
  const percent = Math.round((100 * matchCount) / caseCount);
  const isPartial = matchCount > 0 && matchCount < caseCount;
  return isPartial ? clampValue(percent, 1, 99) : percent;
}

function calculateProportion(
  summaries: readonly CaseSummary[],
  isMatch: (summary: CaseSummary) => boolean,
): Proportion {
  return { matchCount: summaries.filter(isMatch).length, caseCount: summaries.length };
}

/** A case without the event (`elapsedSec` is `null`) misses the target. */
function isWithinTarget(elapsedSec: number | null, targetSec: number): boolean {
  return elapsedSec !== null && elapsedSec <= targetSec;
}

/** Ignores each `null`, which stands for a case without the event. */
function calculateMedianTime(timesSec: readonly (number | null)[]): MedianTime {
  const sortedSec = timesSec
    .filter((timeSec) => timeSec !== null)
    .sort((left, right) => left - right);
  const caseCount = sortedSec.length;
  const lowerSec = sortedSec[Math.floor((caseCount - 1) / 2)];
  const upperSec = sortedSec[Math.floor(caseCount / 2)];
  if (lowerSec === undefined || upperSec === undefined) return { medianSec: null, caseCount };
  return { medianSec: Math.round((lowerSec + upperSec) / 2), caseCount };
}
