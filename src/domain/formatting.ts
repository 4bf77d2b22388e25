import { format } from 'date-fns/format';

export type Unit = 'kg' | 'mg' | 'mL' | 'J';

export const MAX_DECIMAL_PLACES = 6;
/** Shown in place of a value that does not exist, where 0 would mislead. */
export const MISSING_VALUE_TEXT = '–';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a duration as mm:ss, and as h:mm:ss from one hour. */
export function formatElapsed(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutesAndSeconds = formatCountdown(totalSec % 3600).padStart(5, '0');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Formats a duration as m:ss. */
export function formatCountdown(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${padTwoDigits(totalSec % 60)}`;
}

/** Formats a timestamp as 24-hour local time with seconds. */
export function formatClockTime(timestampMs: number): string {
  return format(timestampMs, 'HH:mm:ss');
}

/** Formats with a leading zero, no trailing zero and no floating-point tail. */
export function formatNumber(value: number): string {
  return String(Number(value.toFixed(MAX_DECIMAL_PLACES)));
}

export function formatAmount(value: number, unit: Unit): string {
  return `${formatNumber(value)} ${unit}`;
}

/** Returns "1 shock" or "2 shocks". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats the initial text of a number field: empty for an unknown value. */
export function formatInputValue(value: number | null): string {
  return value === null ? '' : formatNumber(value);
}
