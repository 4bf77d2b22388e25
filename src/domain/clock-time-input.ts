import { clampValue } from './clamp';
import { normalizeDigits } from './decimal-input';
import { createFailure, createSuccess } from './result';
import type { Result } from './result';

const DAY_SEC = 86_400;
const SEPARATED_TIME = /^(\d{1,2})[:.,h\s-]+(\d{2})(?:[:.,\s-]+(\d{2}))?\s*(?:([ap])\.?m\.?)?$/i;
/** A number pad has no colon: hmm, hhmm, hmmss or hhmmss. */
const UNSEPARATED_TIME = /^(\d{1,2})(\d{2})(\d{2})?\s*(?:([ap])\.?m\.?)?$/i;
/** Offsets that put a local time on the other side of midnight or of a daylight-saving change. */
const CANDIDATE_OFFSETS_SEC = [-DAY_SEC, 0, DAY_SEC].flatMap((dayOffsetSec) =>
  [-3600, -1800, 0, 1800, 3600].map((zoneOffsetSec) => dayOffsetSec + zoneOffsetSec),
);

function getSecondOfDay(timestampMs: number): number {
  const date = new Date(timestampMs);
  return date.getHours() * 3600 + date.getMinutes() * 60 + date.getSeconds();
}

function parseSecondOfDay(text: string): Result<number> {
  const input = normalizeDigits(text);
  const match = SEPARATED_TIME.exec(input) ?? UNSEPARATED_TIME.exec(input);
  if (!match) return createFailure('Enter a 24-hour time, such as 14:05:30.');

  const hour = Number(match[1]);
  const minute = Number(match[2]);
  const second = Number(match[3] ?? 0);
  const meridiem = match[4]?.toLowerCase();
  const maxHour = meridiem ? 12 : 23;
  if (hour > maxHour) return createFailure(`The hour must be ${maxHour} or less.`);
  if (minute > 59 || second > 59) return createFailure('Minutes and seconds must be 59 or less.');

  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return createSuccess(hourOfDay * 3600 + minute * 60 + second);
}

/**
 * Returns the timestamp nearest to `referenceMs` that has the typed local time. It keeps the
 * milliseconds of `referenceMs`, so retyping that time yields `referenceMs` itself.
 */
export function parseClockTimeInput(text: string, referenceMs: number): Result<number> {
  const result = parseSecondOfDay(text);
  if (!result.isOk) return result;

  const differenceSec = result.value - getSecondOfDay(referenceMs);
  const [nearestMs] = CANDIDATE_OFFSETS_SEC.map(
    (offsetSec) => referenceMs + (differenceSec + offsetSec) * 1000,
  )
    .filter((candidateMs) => getSecondOfDay(candidateMs) === result.value)
    .sort((left, right) => Math.abs(left - referenceMs) - Math.abs(right - referenceMs));
  return nearestMs === undefined
    ? createFailure('That time does not exist in this time zone.')
    : createSuccess(nearestMs);
}

/** Clamps `timestampMs` to a bound in the same clock second, since times are typed to the second. */
export function clampWithinSecond(timestampMs: number, minMs: number, maxMs: number): number {
  const clampedMs = clampValue(timestampMs, minMs, maxMs);
  return Math.floor(clampedMs / 1000) === Math.floor(timestampMs / 1000) ? clampedMs : timestampMs;
}
