import type { ArrestCase, FiredAlert } from './arrest-case';
import type { CaseEvent } from './case-event';

/** The difference between two versions of a case. Its size does not depend on the event count. */
export interface CaseChange {
  /** The case after the change. */
  arrestCase: ArrestCase;
  /** Added and edited events. */
  changedEvents: CaseEvent[];
  removedEvents: CaseEvent[];
  /** Added and acknowledged alerts. Alerts are never removed. */
  changedAlerts: FiredAlert[];
  hasStartMoved: boolean;
  hasChecklistChanged: boolean;
  /** Whether the case is closed before or after the change. */
  affectsClosedCase: boolean;
}

function getNewItems<Item>(previousItems: readonly Item[], nextItems: readonly Item[]): Item[] {
  const knownItems = new Set(previousItems);
  return nextItems.filter((item) => !knownItems.has(item));
}

/** Compares by identity. `previousCase` is `null` for a new case. */
export function getCaseChange(previousCase: ArrestCase | null, nextCase: ArrestCase): CaseChange {
  const previousEvents = previousCase?.events ?? [];
  const nextEventIds = new Set(nextCase.events.map(({ id }) => id));
  return {
    arrestCase: nextCase,
    changedEvents: getNewItems(previousEvents, nextCase.events),
    removedEvents: previousEvents.filter(({ id }) => !nextEventIds.has(id)),
    changedAlerts: getNewItems(previousCase?.firedAlerts ?? [], nextCase.firedAlerts),
    hasStartMoved: previousCase !== null && previousCase.startedAtMs !== nextCase.startedAtMs,
    hasChecklistChanged: previousCase?.checklistDoneAtMs !== nextCase.checklistDoneAtMs,
    affectsClosedCase: [previousCase ?? nextCase, nextCase].some(
      ({ status }) => status !== 'active',
    ),
  };
}
