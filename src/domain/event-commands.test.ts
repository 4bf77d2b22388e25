import {
  ADULT,
  EPINEPHRINE,
  REARREST,
  ROSC,
  TERMINATE,
  applyCommand,
  buildCase,
  createNote,
  createRhythm,
  createShock,
  getTimestampMs,
  runCommand,
} from '../../test/case-builder';
import { getLastEnteredEvent, getPatient } from './case-queries';
import { deleteEvent, editEvent, logEvents, restoreEvents, undoEventGroup } from './event-commands';

const SHOCK = createShock();
const getTypes = ({ events }) => events.map(({ detail }) => detail.type);
const moveEvent = (arrestCase, index, elapsedSec) =>
  editEvent(arrestCase.events[index].id, { atMs: getTimestampMs(elapsedSec) });

describe('logEvents', () => {
  test('sorts an event logged at an earlier time among the others', () => {
    const arrestCase = applyCommand(
      buildCase([[30, SHOCK]]),
      logEvents([EPINEPHRINE], getTimestampMs(10)),
      40,
    );

    expect(getTypes(arrestCase)).toEqual(['drug', 'shock']);
  });

  test('an event logged at an earlier time is still the last one entered', () => {
    const arrestCase = applyCommand(
      buildCase([[30, SHOCK]]),
      logEvents([EPINEPHRINE], getTimestampMs(10)),
      40,
    );

    expect(getLastEnteredEvent(arrestCase).detail).toBe(EPINEPHRINE);
  });

  test('a weight entered with a back-dated dose takes effect over an earlier entry', () => {
    const createWeightEntry = (weightKg) => ({ type: 'patient', patient: { ...ADULT, weightKg } });
    const command = logEvents([createWeightEntry(70), EPINEPHRINE], getTimestampMs(10));

    const arrestCase = applyCommand(buildCase([[30, createWeightEntry(154)]]), command, 40);

    expect(getPatient(arrestCase).weightKg).toBe(70);
  });

  test('a termination closes the case', () => {
    expect(buildCase([[30, TERMINATE]]).status).toBe('terminated');
  });

  test('a ROSC leaves the case active', () => {
    expect(buildCase([[30, ROSC]]).status).toBe('active');
  });

  test('a note may follow a ROSC', () => {
    expect(
      getTypes(
        buildCase([
          [30, ROSC],
          [40, createNote('To intensive care')],
        ]),
      ),
    ).toEqual(['rosc', 'note']);
  });

  test.each([
    [
      'before the start',
      [],
      SHOCK,
      -1,
      'That is before the arrest began at 14:00:00. If it began earlier, move the start with the patient button first.',
    ],
    ['in the future', [], SHOCK, 61, 'That time is in the future.'],
    ['after ROSC', [[30, ROSC]], SHOCK, 31, 'That is after the case ended at 14:00:30.'],
    [
      'after termination',
      [[30, TERMINATE]],
      createNote('Late'),
      31,
      'That is after the case ended at 14:00:30.',
    ],
    ['that repeats a ROSC', [[30, ROSC]], ROSC, 40, 'ROSC is already logged.'],
    ['that is a re-arrest during CPR', [], REARREST, 40, 'CPR is already running.'],
    ['that ends a closed case', [[30, TERMINATE]], TERMINATE, 40, 'This case is already closed.'],
  ])('rejects an event %s', (_description, entries, detail, elapsedSec, expectedMessage) => {
    const result = runCommand(
      buildCase(entries),
      logEvents([detail], getTimestampMs(elapsedSec)),
      60,
    );

    expect(result.message).toBe(expectedMessage);
  });
});

describe('editEvent', () => {
  test('marks a changed event as edited', () => {
    const arrestCase = buildCase([[10, SHOCK]]);

    const { events } = applyCommand(
      arrestCase,
      editEvent(arrestCase.events[0].id, { detail: createShock(360) }),
      20,
    );

    expect(events[0]).toMatchObject({ detail: { joules: 360 }, editedAtMs: getTimestampMs(20) });
  });

  test('leaves the case as it is if nothing changed', () => {
    const arrestCase = buildCase([[10, SHOCK]]);

    expect(
      applyCommand(
        arrestCase,
        editEvent(arrestCase.events[0].id, { detail: { joules: 200, type: 'shock' } }),
        20,
      ),
    ).toBe(arrestCase);
  });

  test('moves a ROSC past a note', () => {
    const arrestCase = buildCase([
      [20, createNote('Pulse felt')],
      [30, ROSC],
    ]);

    expect(getTypes(applyCommand(arrestCase, moveEvent(arrestCase, 1, 15), 40))).toEqual([
      'rosc',
      'note',
    ]);
  });

  test('moves the organized rhythm along with its ROSC', () => {
    const arrestCase = buildCase([[30, createRhythm('organized'), ROSC]]);

    const { events } = applyCommand(arrestCase, moveEvent(arrestCase, 1, 15), 40);

    expect(events.map(({ atMs }) => atMs)).toEqual([getTimestampMs(15), getTimestampMs(15)]);
  });

  test.each([
    ['a ROSC before a shock', 1, 5, '“Shock · 200 J” at 14:00:10'],
    ['a ROSC after its re-arrest', 1, 35, '“Pulse lost” at 14:00:30'],
    ['a re-arrest after a dose', 2, 45, '“Epinephrine 1 mg IV” at 14:00:40'],
  ])('rejects moving %s', (_description, index, elapsedSec, expectedObstacle) => {
    const arrestCase = buildCase([
      [10, SHOCK],
      [20, ROSC],
      [30, REARREST],
      [40, EPINEPHRINE],
    ]);

    expect(runCommand(arrestCase, moveEvent(arrestCase, index, elapsedSec), 60).message).toContain(
      expectedObstacle,
    );
  });
});

describe('removing events', () => {
  test('a ROSC cannot be deleted', () => {
    const arrestCase = buildCase([[10, ROSC]]);

    expect(runCommand(arrestCase, deleteEvent(arrestCase.events[0].id), 20).message).toBe(
      'This entry cannot be deleted.',
    );
  });

  test('the events of one tap are undone together', () => {
    const arrestCase = buildCase([
      [5, SHOCK],
      [10, createRhythm('organized'), ROSC],
    ]);

    expect(
      getTypes(applyCommand(arrestCase, undoEventGroup(arrestCase.events[2].groupId), 20)),
    ).toEqual(['shock']);
  });

  test('undoing a termination reopens the case', () => {
    const arrestCase = buildCase([[10, TERMINATE]]);

    expect(applyCommand(arrestCase, undoEventGroup(arrestCase.events[0].groupId), 20).status).toBe(
      'active',
    );
  });

  test('a ROSC cannot be undone before its re-arrest is', () => {
    const arrestCase = buildCase([
      [10, ROSC],
      [20, REARREST],
    ]);

    expect(runCommand(arrestCase, undoEventGroup(arrestCase.events[0].groupId), 30).isOk).toBe(
      false,
    );
  });
});

describe('restoreEvents', () => {
  test('brings a deleted event back unchanged', () => {
    const arrestCase = buildCase([
      [10, SHOCK],
      [20, EPINEPHRINE],
    ]);
    const withoutShock = applyCommand(arrestCase, deleteEvent(arrestCase.events[0].id), 30);

    expect(applyCommand(withoutShock, restoreEvents([arrestCase.events[0]]), 31)).toEqual(
      arrestCase,
    );
  });

  test('assigns a new sequence if a newer event has taken it', () => {
    const removedEvents = buildCase([[10, SHOCK]]).events;

    const { events } = applyCommand(
      buildCase([[20, EPINEPHRINE]]),
      restoreEvents(removedEvents),
      30,
    );

    expect(events.map(({ sequence }) => sequence)).toEqual([2, 1]);
  });

  test('rejects a ROSC if treatment was logged after it', () => {
    const removedEvents = buildCase([[10, ROSC]]).events;

    expect(runCommand(buildCase([[20, SHOCK]]), restoreEvents(removedEvents), 30).message).toBe(
      '“Shock · 200 J” at 14:00:20 was logged after it.',
    );
  });
});
