import type { ArrestCase } from './arrest-case';
import { getEndedAtMs, getEvents, getLastActivityAtMs } from './case-queries';
import type { Settings } from './settings';

export const CYCLE_LENGTH_SEC = 120;
const CYCLE_WARNING_SEC = 15;
const IDLE_CASE_SEC = 3600;
const CYCLE_START_EVENT_TYPES = ['rhythm', 'cycle', 'rearrest'] as const;

export type Urgency = 'normal' | 'warning' | 'critical';

export interface CycleState {
  remainingSec: number;
  overdueSec: number;
  urgency: Urgency;
}

export interface EpinephrineState {
  elapsedSec: number;
  urgency: Urgency;
}

export type EpinephrineIntervals = Pick<Settings, 'epiReminderSec' | 'epiMaxSec'>;

/** Returns the whole seconds from `fromMs` to `toMs`, never negative. */
export function getElapsedSec(fromMs: number, toMs: number): number {
  return Math.max(0, Math.floor((toMs - fromMs) / 1000));
}

/** Returns the time since the arrest began. It stops at ROSC or termination. */
export function getTotalSec(arrestCase: ArrestCase, nowMs: number): number {
  return getElapsedSec(arrestCase.startedAtMs, getEndedAtMs(arrestCase) ?? nowMs);
}

export function getCycleCount(arrestCase: ArrestCase): number {
  return getEvents(arrestCase, ...CYCLE_START_EVENT_TYPES).length + 1;
}

export function getCycleStartedAtMs(arrestCase: ArrestCase): number {
  const lastStartEvent = getEvents(arrestCase, ...CYCLE_START_EVENT_TYPES).at(-1);
  return Math.max(arrestCase.createdAtMs, lastStartEvent?.atMs ?? 0);
}

export function getCycleState(cycleStartedAtMs: number, nowMs: number): CycleState {
  const elapsedSec = getElapsedSec(cycleStartedAtMs, nowMs);
  if (elapsedSec >= CYCLE_LENGTH_SEC) {
    return { remainingSec: 0, overdueSec: elapsedSec - CYCLE_LENGTH_SEC, urgency: 'critical' };
  }
  const remainingSec = CYCLE_LENGTH_SEC - elapsedSec;
  const urgency = remainingSec <= CYCLE_WARNING_SEC ? 'warning' : 'normal';
  return { remainingSec, overdueSec: 0, urgency };
}

/** Returns `null` before the first dose. */
export function getEpinephrineState(
  lastDoseAtMs: number | null,
  { epiReminderSec, epiMaxSec }: EpinephrineIntervals,
  nowMs: number,
): EpinephrineState | null {
  if (lastDoseAtMs === null) return null;
  const elapsedSec = getElapsedSec(lastDoseAtMs, nowMs);
  if (elapsedSec >= epiMaxSec) return { elapsedSec, urgency: 'critical' };
  return { elapsedSec, urgency: elapsedSec >= epiReminderSec ? 'warning' : 'normal' };
}

/** Whether the case has had no event for so long that it was probably left running. */
export function isCaseIdle(arrestCase: ArrestCase, nowMs: number): boolean {
  return getElapsedSec(getLastActivityAtMs(arrestCase), nowMs) >= IDLE_CASE_SEC;
}
