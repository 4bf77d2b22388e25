import { getCaseChange } from '@/domain/case-change';
import { closeAfterRosc } from '@/domain/case-commands';

import { ROSC, applyCommand, buildCase } from '../case-builder';

/** Builds a closed case with ROSC at 600 s. */
export function buildClosedCase(entries = [], options = {}) {
  return applyCommand(buildCase([...entries, [600, ROSC]], options), closeAfterRosc(), 660);
}

export async function saveNewCases(storage, ...arrestCases) {
  for (const arrestCase of arrestCases) await storage.saveCase(getCaseChange(null, arrestCase));
}

/** Applies `command` to a stored case, saves the change and returns the new case. */
export async function saveCommand(storage, arrestCase, command, elapsedSec = 900) {
  const nextCase = applyCommand(arrestCase, command, elapsedSec);
  await storage.saveCase(getCaseChange(arrestCase, nextCase));
  return nextCase;
}

export function enqueueCaseChange(writeQueue, previousCase, nextCase) {
  const change = getCaseChange(previousCase, nextCase);
  writeQueue.getState().enqueueWrite({ operation: 'save_case', change });
}

export const getIds = (items) => items.map(({ id }) => id);
