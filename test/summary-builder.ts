import { START_MS } from './case-builder';

/** Builds the summary of an adult case with ROSC and no treatment, except for `overrides`. */
export function buildSummary(overrides = {}) {
  return {
    patientType: 'adult',
    startedAtMs: START_MS,
    durationSec: 600,
    outcome: 'rosc',
    firstRhythm: null,
    firstShockSec: null,
    firstEpinephrineSec: null,
    shockCount: 0,
    ...overrides,
  };
}

/** Builds one summary per item of `values`, with `key` set to it. */
export function buildSummaries(key, values) {
  return values.map((value) => buildSummary({ [key]: value }));
}

/** Builds one summary per local start time, given as "2027-01-09T14:00". */
export function buildSummariesAt(...localTimes) {
  return buildSummaries('startedAtMs', localTimes.map(Date.parse));
}
