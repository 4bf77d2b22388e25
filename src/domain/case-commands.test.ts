import {
  ADULT,
  REARREST,
  ROSC,
  TERMINATE,
  applyCommand,
  buildCase,
  createShock,
  getTimestampMs,
  runCommand,
} from '../../test/case-builder';
import {
  assessCause,
  changePatient,
  closeAfterRosc,
  closeAtLastActivity,
  correctOutcome,
  moveStart,
  setChecklistItem,
} from './case-commands';
import { getCauseAssessments, getEndedAtMs } from './case-queries';
import { deleteEvent, logEvents } from './event-commands';

test.each([
  [11, 'The arrest cannot begin after the first entry at 14:00:10.'],
  [5, 'The arrest cannot begin after the case was started at 14:00:00.'],
  [-21_601, 'The start cannot move back more than 6 hours.'],
])('rejects moving the start to %d s', (elapsedSec, expectedMessage) => {
  expect(
    runCommand(buildCase([[10, createShock()]]), moveStart(getTimestampMs(elapsedSec)), 20).message,
  ).toBe(expectedMessage);
});

test('a saved case ends at its final ROSC, not at Save', () => {
  const arrestCase = applyCommand(
    buildCase([
      [10, ROSC],
      [20, REARREST],
      [30, ROSC],
    ]),
    closeAfterRosc(),
    900,
  );

  expect(getEndedAtMs(arrestCase)).toBe(getTimestampMs(30));
});

test.each(['rosc', 'terminated'])('an idle case closed as %s ends at its last event', (outcome) => {
  const arrestCase = applyCommand(
    buildCase([[75, createShock()]]),
    closeAtLastActivity(outcome),
    9000,
  );

  expect([arrestCase.status, getEndedAtMs(arrestCase)]).toEqual([outcome, getTimestampMs(75)]);
});

test('correcting the outcome changes the end event with it', () => {
  const arrestCase = applyCommand(buildCase([[30, TERMINATE]]), correctOutcome('rosc'), 40);

  expect(arrestCase).toMatchObject({
    status: 'rosc',
    events: [{ detail: ROSC, atMs: getTimestampMs(30) }],
  });
});

test('an unchanged patient logs nothing', () => {
  expect(applyCommand(buildCase(), changePatient({ ...ADULT }), 10).events).toEqual([]);
});

test('an unchanged cause status logs nothing', () => {
  expect(
    applyCommand(buildCase(), assessCause('toxins', { status: 'not_assessed' }), 10).events,
  ).toEqual([]);
});

test('deleting the status event of a cause keeps its note', () => {
  const arrestCase = buildCase([
    [10, { type: 'cause', code: 'hypoxia', status: 'treated' }],
    [20, { type: 'cause', code: 'hypoxia', note: 'Tube checked' }],
  ]);

  const assessments = getCauseAssessments(
    applyCommand(arrestCase, deleteEvent(arrestCase.events[0].id), 30),
  );

  expect(assessments[1]).toMatchObject({
    code: 'hypoxia',
    status: 'not_assessed',
    note: 'Tube checked',
  });
});

test('a tick from before a re-arrest does not count after the next ROSC', () => {
  let arrestCase = applyCommand(buildCase([[10, ROSC]]), setChecklistItem('ecg', true), 20);
  arrestCase = applyCommand(arrestCase, logEvents([REARREST]), 30);
  arrestCase = applyCommand(arrestCase, logEvents([ROSC]), 40);

  expect(arrestCase.checklistDoneAtMs).toEqual({});
});
