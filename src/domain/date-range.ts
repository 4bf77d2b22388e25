import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { sub } from 'date-fns/sub';

/** Local calendar days as yyyy-MM-dd, which sort as text. Both ends are inclusive. */
export interface DateRange {
  firstDay: string;
  lastDay: string;
}

/** Both ends are inclusive. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

const PRESET_DURATIONS = {
  last_30_days: { days: 30 },
  last_6_months: { months: 6 },
  last_12_months: { months: 12 },
};
type RelativePreset = keyof typeof PRESET_DURATIONS;

export type DatePreset = 'all_time' | RelativePreset;
export type DateFilter = DatePreset | DateRange;

export const DATE_PRESET_LABELS: Record<DatePreset, string> = {
  all_time: 'All time',
  last_30_days: 'Last 30 days',
  last_6_months: 'Last 6 months',
  last_12_months: 'Last 12 months',
};

export function formatIsoDay(date: Date | number): string {
  return format(date, 'yyyy-MM-dd');
}

/** Accepts the two days in either order. */
export function createDateRange(day: string, otherDay: string): DateRange {
  return day <= otherDay
    ? { firstDay: day, lastDay: otherDay }
    : { firstDay: otherDay, lastDay: day };
}

/** `today` counts as a day of the range, so the last 30 days begin 29 days before it. */
export function getPresetRange(preset: RelativePreset, today: string): DateRange {
  const firstDate = addDays(sub(parseISO(today), PRESET_DURATIONS[preset]), 1);
  return { firstDay: formatIsoDay(firstDate), lastDay: today };
}

/** Returns `null` for all time. */
export function resolveDateFilter(filter: DateFilter, today: string): DateRange | null {
  if (filter === 'all_time') return null;
  return typeof filter === 'string' ? getPresetRange(filter, today) : filter;
}

export function getTimeInterval({ firstDay, lastDay }: DateRange): TimeInterval {
  return { startMs: parseISO(firstDay).getTime(), endMs: endOfDay(parseISO(lastDay)).getTime() };
}

/** Returns "Jan 9, 2027", "Jan 2 – Jan 9, 2027" or "Dec 11, 2026 – Jan 9, 2027". */
export function formatDateRange(range: DateRange): string {
  const { startMs, endMs } = getTimeInterval(range);
  const lastDayText = format(endMs, 'MMM d, yyyy');
  if (range.firstDay === range.lastDay) return lastDayText;
  const firstDayText = format(startMs, isSameYear(startMs, endMs) ? 'MMM d' : 'MMM d, yyyy');
  return `${firstDayText} – ${lastDayText}`;
}
