import { moveStart } from '@/domain/case-commands';
import { getPatient } from '@/domain/case-queries';
import { logEvents, undoEventGroup } from '@/domain/event-commands';

import {
  EPINEPHRINE,
  buildCase,
  createChild,
  createRhythm,
  createShock,
  getTimestampMs,
} from '../case-builder';
import { saveCommand, saveNewCases } from './case-helpers';
import { createTestDatabase } from './test-database';

const SHOCKED_CASE = buildCase([[10, createRhythm('vf'), createShock()]]);
const SELECT_SHOCK_ROW = 'SELECT * FROM events WHERE sequence = 2';

let database;
beforeEach(() => {
  database = createTestDatabase();
});

/** Stores `arrestCase`, applies the SQL `assignment` to its last event and loads it. */
async function loadWithInvalidEvent(arrestCase, assignment = `detail = '{'`) {
  await saveNewCases(database.storage, arrestCase);
  const { sequence } = arrestCase.events.at(-1);
  await database.executeSql(`UPDATE events SET ${assignment} WHERE sequence = ${sequence}`);
  return database.storage.loadActiveCase();
}

function buildCaseWithWeights(weightsKg) {
  return buildCase(
    weightsKg.map((weightKg) => [10, { type: 'patient', patient: createChild(weightKg) }]),
  );
}

test.each([
  `detail = '{'`,
  `detail = 'null'`,
  `detail = '{"joules":-1}'`,
  `type = 'unknown'`,
  `at = 'invalid'`,
  `at = '2027-02-30T19:00:00.000Z'`,
  `edited_at = 'invalid'`,
])('an event row with %s loads as unreadable, with its time and sequence', async (assignment) => {
  const [rhythm, shock] = SHOCKED_CASE.events;

  const { events } = await loadWithInvalidEvent(SHOCKED_CASE, assignment);

  expect(events).toEqual([rhythm, { ...shock, detail: { type: 'unreadable' } }]);
});

test.each([
  ['logging', logEvents([EPINEPHRINE])],
  ['moving the start', moveStart(getTimestampMs(-60))],
  ['undoing its group', undoEventGroup(SHOCKED_CASE.events[0].groupId)],
])('an unreadable row is unchanged after %s', async (_description, command) => {
  const loadedCase = await loadWithInvalidEvent(SHOCKED_CASE);
  const [originalRow] = await database.selectRows(SELECT_SHOCK_ROW);

  await saveCommand(database.storage, loadedCase, command);

  expect(await database.selectRows(SELECT_SHOCK_ROW)).toEqual([originalRow]);
});

describe('an unreadable patient event', () => {
  test.each([
    ['the initial adult', [7]],
    ['a superseded weight', [70, 7]],
  ])('does not revert the patient to %s', async (_description, weightsKg) => {
    const loadedCase = await loadWithInvalidEvent(buildCaseWithWeights(weightsKg));

    expect(getPatient(loadedCase)).toEqual(createChild(7));
  });

  test('gives a child of unknown weight if the derived copy is invalid too', async () => {
    await loadWithInvalidEvent(buildCaseWithWeights([70, 7]));
    await database.executeSql(`UPDATE cases SET patient_type = 'invalid'`);

    expect(getPatient(await database.storage.loadActiveCase())).toEqual(createChild(null));
  });

  test('leaves the stored patient columns unchanged by the next write', async () => {
    const loadedCase = await loadWithInvalidEvent(buildCaseWithWeights([70, 7]));

    await saveCommand(database.storage, loadedCase, logEvents([EPINEPHRINE]));

    expect(await database.selectRows('SELECT * FROM cases')).toMatchObject([
      { initial_patient_type: 'adult', patient_type: 'pediatric', weight_kg: 7 },
    ]);
  });
});
