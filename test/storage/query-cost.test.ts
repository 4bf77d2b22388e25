import { moveStart } from '@/domain/case-commands';
import { deleteEvent, editEvent, logEvents } from '@/domain/event-commands';

import {
  EPINEPHRINE,
  START_MS,
  buildCase,
  createRhythm,
  createShock,
  getTimestampMs,
} from '../case-builder';
import { buildClosedCase, saveCommand, saveNewCases } from './case-helpers';
import { createTestDatabase } from './test-database';

/** Returns the query plan steps of every statement that `runOperation` executes. */
async function getQueryPlan(runOperation) {
  const { storage, recordStatements, selectRows } = createTestDatabase();
  await saveNewCases(storage, buildClosedCase(), buildCase());
  const statements = await recordStatements(() => runOperation(storage));
  const plans = await Promise.all(
    statements.map(({ sql, parameters }) => selectRows(`EXPLAIN QUERY PLAN ${sql}`, ...parameters)),
  );
  return plans.flat().map(({ detail }) => detail);
}

function buildLongCase(eventCount) {
  const arrestCase = buildCase([[10, createShock()]]);
  const events = Array.from({ length: eventCount }, (_value, index) => ({
    ...arrestCase.events[0],
    id: `event-${index}`,
    sequence: index + 1,
  }));
  return { ...arrestCase, events };
}

test('loading the active case scans only the index of active cases', async () => {
  const plan = await getQueryPlan((storage) => storage.loadActiveCase());

  expect(plan.filter((step) => step.startsWith('SCAN'))).toEqual([
    'SCAN cases USING INDEX active_cases_by_creation',
  ]);
});

test.each([
  ['History', (storage) => storage.listClosedCases(20, null)],
  ['the case count', (storage) => storage.countClosedCases()],
  ['Statistics', (storage) => storage.listCaseSummaries()],
])('%s reads no events and sorts nothing', async (_description, runOperation) => {
  expect(await getQueryPlan(runOperation)).toEqual([
    expect.stringMatching(/^SCAN cases USING .*INDEX closed_cases_by_start$/),
  ]);
});

test('a later History page seeks to its cursor in the index', async () => {
  const cursor = { id: 'a', startedAtMs: START_MS };

  const plan = await getQueryPlan((storage) => storage.listClosedCases(20, cursor));

  expect(plan[0]).toContain('SEARCH cases USING INDEX closed_cases_by_start');
  expect(plan.join()).not.toMatch(/SCAN|TEMP B-TREE|events/);
});

describe.each([6, 600])('in a case with %i events', (eventCount) => {
  test.each([
    ['logging a dose', logEvents([EPINEPHRINE])],
    ['logging a rhythm and a shock', logEvents([createRhythm('vf'), createShock()])],
    ['editing an event', editEvent('event-0', { detail: createShock(360) })],
    ['deleting an event', deleteEvent('event-0')],
    ['moving the start', moveStart(getTimestampMs(-60))],
  ])('%s takes 4 statements, with BEGIN and COMMIT', async (_description, command) => {
    const { storage, recordStatements } = createTestDatabase();
    const arrestCase = buildLongCase(eventCount);
    await saveNewCases(storage, arrestCase);

    expect(await recordStatements(() => saveCommand(storage, arrestCase, command))).toHaveLength(4);
  });
});

test("stores more events at once than SQLite's parameter limit allows in one statement", async () => {
  const { storage } = createTestDatabase();

  await saveNewCases(storage, buildLongCase(4001));

  expect((await storage.loadActiveCase()).events).toHaveLength(4001);
});
