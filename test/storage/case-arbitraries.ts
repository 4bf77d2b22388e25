import fc from 'fast-check';

import { checklistKeySchema } from '@/domain/arrest-case';
import {
  closeAfterRosc,
  closeAtLastActivity,
  correctOutcome,
  moveStart,
  setChecklistItem,
  setLabel,
} from '@/domain/case-commands';
import { drugSchema, procedureSchema, rhythmSchema, routeSchema } from '@/domain/case-event';
import { getCaseChange } from '@/domain/case-change';
import { getEvents, getLastEnteredEvent } from '@/domain/case-queries';
import { causeStatusSchema } from '@/domain/causes';
import {
  deleteEvent,
  editEvent,
  logEvents,
  restoreEvents,
  undoEventGroup,
} from '@/domain/event-commands';

import {
  REARREST,
  ROSC,
  START_MS,
  TERMINATE,
  buildCase,
  createRhythm,
  createTestId,
} from '../case-builder';

const createRecord = (fields, options = {}) =>
  fc.record(fields, { noNullPrototype: true, ...options });
const createEnum = (schema) => fc.constantFrom(...schema.options);

const text = fc.string({ unit: 'grapheme' });
const amount = fc.constantFrom(null, 0.014, 0.07, 1, 150, 200);
const route = createEnum(routeSchema);
const outcome = fc.constantFrom('rosc', 'terminated');
const offsetMs = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 200_000 }));
const patient = createRecord({
  patientType: fc.constantFrom('adult', 'pediatric'),
  weightKg: fc.constantFrom(null, 0.5, 7, 10.55, 150),
  isWeightEstimated: fc.boolean(),
});

const FIELDS_BY_EVENT_TYPE = {
  rhythm: createRecord({ rhythm: createEnum(rhythmSchema) }),
  shock: createRecord({ joules: amount }),
  drug: fc.oneof(
    { weight: 4, arbitrary: createRecord({ drug: createEnum(drugSchema), doseMg: amount, route }) },
    createRecord({ drug: fc.constant('other'), name: text, amountText: text, route }),
  ),
  procedure: fc.oneof(
    createRecord({ procedure: createEnum(procedureSchema) }),
    createRecord({ procedure: fc.constant('other'), name: text }),
  ),
  cause: createRecord(
    {
      code: fc.constantFrom('hypoxia', 'toxins'),
      status: createEnum(causeStatusSchema),
      note: text,
    },
    { requiredKeys: ['code'] },
  ),
  note: createRecord({ text }),
  patient: createRecord({ patient }),
  cycle: fc.constant({}),
};
const detail = fc.oneof(
  ...Object.entries(FIELDS_BY_EVENT_TYPE).map(([type, arbitrary]) =>
    arbitrary.map((fields) => ({ type, ...fields })),
  ),
);

function defineAction(weight, type, fields = {}) {
  const delayMs = fc.oneof(fc.constant(0), fc.nat(90_000));
  return { weight, arbitrary: createRecord({ type: fc.constant(type), delayMs, ...fields }) };
}

const action = fc.oneof(
  defineAction(24, 'log', { details: fc.array(detail, { minLength: 1, maxLength: 2 }), offsetMs }),
  defineAction(3, 'log', { details: fc.constantFrom([ROSC], [createRhythm('organized'), ROSC]) }),
  defineAction(6, 'log', { details: fc.constant([REARREST]) }),
  defineAction(1, 'log', { details: fc.constant([TERMINATE]) }),
  defineAction(4, 'edit_time', { index: fc.nat(), offsetMs }),
  defineAction(4, 'edit_detail', { index: fc.nat(), detail }),
  defineAction(4, 'delete', { index: fc.nat() }),
  defineAction(5, 'undo'),
  defineAction(4, 'restore'),
  defineAction(3, 'move_start', { offsetMs }),
  defineAction(2, 'set_checklist_item', {
    key: createEnum(checklistKeySchema),
    isDone: fc.boolean(),
  }),
  defineAction(1, 'set_label', { text }),
  defineAction(3, 'close_after_rosc'),
  defineAction(1, 'close_at_last_activity', { outcome }),
  defineAction(1, 'correct_outcome', { outcome }),
);

export const scenarioArbitrary = createRecord({
  patient,
  actions: fc.array(action, { minLength: 1, maxLength: 30, size: 'max' }),
});

function createCommand(action, arrestCase, removedEvents, nowMs) {
  const atMs = nowMs - (action.offsetMs ?? 0);
  const selectEventId = (events) => events[action.index % events.length]?.id;
  switch (action.type) {
    case 'log':
      return logEvents(action.details, atMs);
    case 'edit_time':
      return editEvent(selectEventId(arrestCase.events), { atMs });
    case 'edit_detail':
      return editEvent(selectEventId(getEvents(arrestCase, action.detail.type)), {
        detail: action.detail,
      });
    case 'delete':
      return deleteEvent(selectEventId(arrestCase.events));
    case 'undo':
      return undoEventGroup(getLastEnteredEvent(arrestCase)?.groupId);
    case 'restore':
      return restoreEvents(removedEvents);
    case 'move_start':
      return moveStart(START_MS - action.offsetMs);
    case 'set_checklist_item':
      return setChecklistItem(action.key, action.isDone);
    case 'set_label':
      return setLabel(action.text);
    case 'close_after_rosc':
      return closeAfterRosc();
    case 'close_at_last_activity':
      return closeAtLastActivity(action.outcome);
    case 'correct_outcome':
      return correctOutcome(action.outcome);
  }
}

/** Returns the change that creates a new case, then one for each action that the domain accepts. */
export function getScenarioChanges({ patient, actions }) {
  const changes = [getCaseChange(null, buildCase([], { patient }))];
  let nowMs = START_MS;
  for (const action of actions) {
    nowMs += action.delayMs;
    const { arrestCase } = changes.at(-1);
    const lastRemoval = changes.findLast(({ removedEvents }) => removedEvents.length > 0);
    const command = createCommand(action, arrestCase, lastRemoval?.removedEvents ?? [], nowMs);
    const result = command(arrestCase, { nowMs, createId: createTestId });
    if (result.isOk) changes.push(getCaseChange(arrestCase, result.value));
  }
  return changes;
}
