import { createCase } from '@/domain/arrest-case';
import { logEvents } from '@/domain/event-commands';
import { createPatient } from '@/domain/patient';

/** 14:00:00 on 2027-01-09 in the test time zone. */
export const START_MS = Date.parse('2027-01-09T14:00:00-05:00');

export const ADULT = createPatient('adult');
export const ROSC = { type: 'rosc' };
export const REARREST = { type: 'rearrest' };
export const TERMINATE = { type: 'terminate' };
export const CYCLE_RESTART = { type: 'cycle' };

export const createChild = (weightKg) => createPatient('pediatric', weightKg);
export const createRhythm = (rhythm) => ({ type: 'rhythm', rhythm });
export const createShock = (joules = 200) => ({ type: 'shock', joules });
export const createDose = (drug, doseMg, route = 'iv') => ({ type: 'drug', drug, doseMg, route });
export const createProcedure = (procedure) => ({ type: 'procedure', procedure });
export const createNote = (text) => ({ type: 'note', text });
export const EPINEPHRINE = createDose('epinephrine', 1);

let idCount = 0;
export function createTestId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function getTimestampMs(elapsedSec) {
  return START_MS + elapsedSec * 1000;
}

/** Runs `command` at `elapsedSec` after the case was created and returns its `Result`. */
export function runCommand(arrestCase, command, elapsedSec) {
  const nowMs = arrestCase.createdAtMs + elapsedSec * 1000;
  return command(arrestCase, { nowMs, createId: createTestId });
}

/** Like `runCommand`, but returns the new case and throws if the command is rejected. */
export function applyCommand(arrestCase, command, elapsedSec) {
  const result = runCommand(arrestCase, command, elapsedSec);
  if (!result.isOk) throw new Error(`command rejected at ${elapsedSec} s: ${result.message}`);
  return result.value;
}

/** Builds a case from entries of the form `[elapsedSec, ...details]`, one per tap. */
export function buildCase(
  entries = [],
  { patient = ADULT, startedAtMs = START_MS, id = createTestId() } = {},
) {
  return entries.reduce(
    (arrestCase, [elapsedSec, ...details]) =>
      applyCommand(arrestCase, logEvents(details), elapsedSec),
    createCase(id, patient, startedAtMs),
  );
}
