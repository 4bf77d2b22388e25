import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { outcomeSchema } from './arrest-case';
import type { Outcome } from './arrest-case';
import type { CaseSummary } from './case-summary';
import { getTimeInterval } from './date-range';
import type { DateRange, TimeInterval } from './date-range';
import { OUTCOME_LABELS } from './labels';

export interface Bin {
  /** The short text on the axis. */
  label: string;
  /** The full text for a screen reader. It is unique within a histogram. */
  description: string;
  caseCount: number;
}

/** A bin holds the values from its `lowerBound` up to, but excluding, that of the next bin. */
type BinDefinition = Omit<Bin, 'caseCount'> & { lowerBound: number };

/** All time shows at least this many months, so that a few cases still have a time axis. */
const MIN_MONTH_COUNT = 6;
/** Up to this many months, the labels omit the year. */
const MAX_SHORT_LABEL_MONTH_COUNT = 7;
/** A longer interval is counted by year. */
const MAX_MONTH_COUNT = 24;

const SHOCK_COUNT_BINS: BinDefinition[] = [
  { lowerBound: 0, label: '0', description: 'No shock' },
  { lowerBound: 1, label: '1', description: '1 shock' },
  { lowerBound: 2, label: '2', description: '2 shocks' },
  { lowerBound: 3, label: '3', description: '3 shocks' },
  { lowerBound: 4, label: '4', description: '4 shocks' },
  { lowerBound: 5, label: '5+', description: '5 or more shocks' },
];

// Times are whole seconds. Exactly 5:00 is in "3–5", as it is within the 5 min target.
const FIRST_EPINEPHRINE_SEC_BINS: BinDefinition[] = [
  { lowerBound: 0, label: '0–1', description: 'Up to 1 minute' },
  { lowerBound: 61, label: '1–3', description: '1 to 3 minutes' },
  { lowerBound: 181, label: '3–5', description: '3 to 5 minutes' },
  { lowerBound: 301, label: '5–7', description: '5 to 7 minutes' },
  { lowerBound: 421, label: '7–9', description: '7 to 9 minutes' },
  { lowerBound: 541, label: '>9', description: 'Over 9 minutes' },
];

/** Counts the cases per local month or year. `summaries` must be non-empty and in `dateRange`. */
export function countByPeriod(
  summaries: readonly CaseSummary[],
  dateRange: DateRange | null,
): { period: 'month' | 'year'; bins: Bin[] } {
  const startTimesMs = summaries.map(({ startedAtMs }) => startedAtMs);
  const { startMs, endMs } = dateRange
    ? getTimeInterval(dateRange)
    : getAllTimeInterval(startTimesMs);
  const interval = { start: startMs, end: endMs };
  const monthCount = differenceInCalendarMonths(endMs, startMs) + 1;

  if (monthCount > MAX_MONTH_COUNT) {
    const years = eachYearOfInterval(interval).map((date) => definePeriodBin(date, 'yyyy', 'yyyy'));
    return { period: 'year', bins: countValues(startTimesMs, years) };
  }
  const labelPattern = monthCount > MAX_SHORT_LABEL_MONTH_COUNT ? 'MMM yyyy' : 'MMM';
  const months = eachMonthOfInterval(interval).map((date) =>
    definePeriodBin(date, labelPattern, 'MMMM yyyy'),
  );
  return { period: 'month', bins: countValues(startTimesMs, months) };
}

export function countByOutcome(summaries: readonly CaseSummary[]): (Bin & { outcome: Outcome })[] {
  return outcomeSchema.options.map((outcome) => ({
    outcome,
    label: OUTCOME_LABELS[outcome],
    description: OUTCOME_LABELS[outcome],
    caseCount: summaries.filter((summary) => summary.outcome === outcome).length,
  }));
}

export function countByShocks(summaries: readonly CaseSummary[]): Bin[] {
  const shockCounts = summaries.map(({ shockCount }) => shockCount);
  return countValues(shockCounts, SHOCK_COUNT_BINS);
}

/** Leaves out the cases without epinephrine. */
export function countByFirstEpinephrine(summaries: readonly CaseSummary[]): Bin[] {
  const timesSec = summaries.flatMap(({ firstEpinephrineSec }) => firstEpinephrineSec ?? []);
  return countValues(timesSec, FIRST_EPINEPHRINE_SEC_BINS);
}

function getAllTimeInterval(startTimesMs: readonly number[]): TimeInterval {
  const firstMs = startTimesMs.reduce((left, right) => Math.min(left, right));
  const endMs = startTimesMs.reduce((left, right) => Math.max(left, right));
  return { startMs: Math.min(firstMs, subMonths(endMs, MIN_MONTH_COUNT - 1).getTime()), endMs };
}

function definePeriodBin(
  startDate: Date,
  labelPattern: string,
  descriptionPattern: string,
): BinDefinition {
  return {
    lowerBound: startDate.getTime(),
    label: format(startDate, labelPattern),
    description: format(startDate, descriptionPattern),
  };
}

function countValues(values: readonly number[], definitions: readonly BinDefinition[]): Bin[] {
  return definitions.map(({ lowerBound, label, description }, index) => {
    const upperBound = definitions[index + 1]?.lowerBound ?? Infinity;
    const caseCount = values.filter((value) => value >= lowerBound && value < upperBound).length;
    return { label, description, caseCount };
  });
}
