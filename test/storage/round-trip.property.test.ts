import fc from 'fast-check';

import { createSqliteStorage } from '@/services/storage/sqlite-storage';

import { getScenarioChanges, scenarioArbitrary } from './case-arbitraries';
import { createNodeConnection } from './node-connection';

// The expected values use no domain function, so that they check the domain too.

const formatEventTime = (event) => (event ? new Date(event.atMs).toISOString() : null);

function calculateElapsedSec({ startedAtMs }, event) {
  return event ? Math.floor((event.atMs - startedAtMs) / 1000) : null;
}

function filterEvents({ events }, ...types) {
  return events.filter(({ detail }) => types.includes(detail.type));
}

function getExpectedCaseRow(arrestCase) {
  const doses = arrestCase.events.filter(({ detail }) => detail.drug === 'epinephrine');
  const endGroupIds = filterEvents(arrestCase, 'rosc', 'terminate').map(({ groupId }) => groupId);
  const arrestRhythms = filterEvents(arrestCase, 'rhythm').filter(
    ({ groupId }) => !endGroupIds.includes(groupId),
  );
  const shocks = filterEvents(arrestCase, 'shock');
  const roscEvents = filterEvents(arrestCase, 'rosc');
  const hasPulse = roscEvents.length > filterEvents(arrestCase, 'rearrest').length;
  const finalRosc = hasPulse ? roscEvents.at(-1) : undefined;
  const endEvent = filterEvents(arrestCase, 'terminate')[0] ?? finalRosc;
  const patient =
    filterEvents(arrestCase, 'patient').at(-1)?.detail.patient ?? arrestCase.initialPatient;
  return {
    patient_type: patient.patientType,
    weight_kg: patient.weightKg,
    is_weight_estimated: patient.isWeightEstimated ? 1 : 0,
    ended_at: formatEventTime(endEvent),
    rosc_at: formatEventTime(finalRosc),
    cycle_count: 1 + filterEvents(arrestCase, 'rhythm', 'cycle', 'rearrest').length,
    last_epi_at: formatEventTime(doses.at(-1)),
    duration_sec: arrestCase.status === 'active' ? null : calculateElapsedSec(arrestCase, endEvent),
    first_rhythm: arrestRhythms[0]?.detail.rhythm ?? null,
    first_shock_sec: calculateElapsedSec(arrestCase, shocks[0]),
    first_epinephrine_sec: calculateElapsedSec(arrestCase, doses[0]),
    shock_count: shocks.length,
  };
}

function getExpectedCauseRows(arrestCase) {
  const causeEvents = filterEvents(arrestCase, 'cause');
  const codes = [...new Set(causeEvents.map(({ detail }) => detail.code))].sort();
  return codes.map((code) => {
    const events = causeEvents.filter(({ detail }) => detail.code === code);
    return {
      code,
      status: events.findLast(({ detail }) => 'status' in detail)?.detail.status ?? 'not_assessed',
      note: events.findLast(({ detail }) => 'note' in detail)?.detail.note ?? '',
      updated_at: formatEventTime(events.at(-1)),
    };
  });
}

function getExpectedEventRows(arrestCase) {
  return arrestCase.events.map((event) => ({
    id: event.id,
    elapsed_sec: calculateElapsedSec(arrestCase, event),
  }));
}

let connection;
let storage;
beforeEach(() => {
  connection = createNodeConnection(':memory:');
  storage = createSqliteStorage(async () => connection);
});
afterEach(() => connection.closeAsync());

function assertAfterEachCommand(assertCase) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    for (const change of getScenarioChanges(scenario)) {
      await storage.saveCase(change);
      await assertCase(change.arrestCase);
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 150 });
}

test('after any command sequence, the loaded case equals the case in memory', () =>
  assertAfterEachCommand(async (arrestCase) => {
    expect(await storage.loadCase(arrestCase.id)).toEqual(arrestCase);
  }));

test.each([
  ['case fields', 'cases WHERE id = ?', (arrestCase) => [getExpectedCaseRow(arrestCase)]],
  ['elapsed times', 'events WHERE case_id = ? ORDER BY at, sequence', getExpectedEventRows],
  ['cause statuses', 'cause_statuses WHERE case_id = ? ORDER BY code', getExpectedCauseRows],
])(
  'after any command sequence, the derived %s match the events',
  (_name, source, getExpectedRows) =>
    assertAfterEachCommand(async (arrestCase) => {
      const rows = await connection.getAllAsync(`SELECT * FROM ${source}`, [arrestCase.id]);

      expect(rows).toMatchObject(getExpectedRows(arrestCase));
    }),
);
