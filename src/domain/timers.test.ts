import {
  CYCLE_RESTART,
  REARREST,
  ROSC,
  buildCase,
  createRhythm,
  getTimestampMs,
} from '../../test/case-builder';
import { DEFAULT_SETTINGS } from './settings';
import { getCycleCount, getCycleState, getEpinephrineState, getTotalSec } from './timers';

test.each([
  [0, { remainingSec: 120, overdueSec: 0, urgency: 'normal' }],
  [104_999, { remainingSec: 16, overdueSec: 0, urgency: 'normal' }],
  [105_000, { remainingSec: 15, overdueSec: 0, urgency: 'warning' }],
  [119_999, { remainingSec: 1, overdueSec: 0, urgency: 'warning' }],
  [120_000, { remainingSec: 0, overdueSec: 0, urgency: 'critical' }],
  [154_000, { remainingSec: 0, overdueSec: 34, urgency: 'critical' }],
])('the cycle after %d ms is %j', (elapsedMs, expectedState) => {
  expect(getCycleState(0, elapsedMs)).toEqual(expectedState);
});

test.each([
  [239_999, 'normal'],
  [240_000, 'warning'],
  [299_999, 'warning'],
  [300_000, 'critical'],
])('epinephrine after %d ms is %s', (elapsedMs, expectedUrgency) => {
  expect(getEpinephrineState(0, DEFAULT_SETTINGS, elapsedMs).urgency).toBe(expectedUrgency);
});

test('a rhythm, a restart and a re-arrest each start a cycle', () => {
  const arrestCase = buildCase([
    [10, createRhythm('pea')],
    [20, CYCLE_RESTART],
    [30, ROSC],
    [40, REARREST],
  ]);

  expect(getCycleCount(arrestCase)).toBe(4);
});

test('the total time stops at ROSC', () => {
  expect(getTotalSec(buildCase([[30, ROSC]]), getTimestampMs(500))).toBe(30);
});

test('the total time runs from the original start after a re-arrest', () => {
  expect(
    getTotalSec(
      buildCase([
        [30, ROSC],
        [400, REARREST],
      ]),
      getTimestampMs(500),
    ),
  ).toBe(500);
});

test('the total time is never negative', () => {
  expect(getTotalSec(buildCase(), getTimestampMs(-60))).toBe(0);
});

test('the end of daylight saving time leaves the total time alone', () => {
  const arrestCase = buildCase([], { startedAtMs: Date.parse('2026-11-01T01:55:00-04:00') });

  expect(getTotalSec(arrestCase, Date.parse('2026-11-01T01:05:00-05:00'))).toBe(600);
});
