import type { ArrestCase } from '@/domain/arrest-case';
import type { CaseChange } from '@/domain/case-change';
import { sortEvents } from '@/domain/case-event';
import { getCaseListItem, getTreatmentMetrics } from '@/domain/case-summary';
import { DEFAULT_SETTINGS, completeSettingsPatch } from '@/domain/settings';
import type { CaseCursor, Storage } from '@/services/storage/storage';

function mergeItems<Item>(
  storedItems: readonly Item[],
  changedItems: readonly Item[],
  getKey: (item: Item) => string,
) {
  const itemsByKey = new Map([...storedItems, ...changedItems].map((item) => [getKey(item), item]));
  return [...itemsByKey.values()];
}

/** Applies only the differences that `change` lists, as SQLite does, so a missed write shows. */
function applyChange(storedCase: ArrestCase | undefined, change: CaseChange): ArrestCase {
  const { events = [], firedAlerts = [], checklistDoneAtMs = {} } = storedCase ?? {};
  const removedIds = new Set(change.removedEvents.map(({ id }) => id));
  const remainingEvents = events.filter(({ id }) => !removedIds.has(id));
  return {
    ...change.arrestCase,
    events: sortEvents(mergeItems(remainingEvents, change.changedEvents, ({ id }) => id)),
    firedAlerts: mergeItems(
      firedAlerts,
      change.changedAlerts,
      ({ alertType, deadlineAtMs }) => `${alertType}:${deadlineAtMs}`,
    ),
    checklistDoneAtMs: change.hasChecklistChanged
      ? change.arrestCase.checklistDoneAtMs
      : checklistDoneAtMs,
  };
}

function compareIds(leftId: string, rightId: string) {
  return Number(leftId > rightId) - Number(leftId < rightId);
}

function compareNewestFirst(left: CaseCursor, right: CaseCursor) {
  return right.startedAtMs - left.startedAtMs || compareIds(right.id, left.id);
}

export function createInMemoryStorage(): Storage {
  const casesById = new Map<string, ArrestCase>();
  let settings = DEFAULT_SETTINGS;

  const getCases = () => [...casesById.values()];
  const getListItems = () => getCases().flatMap((arrestCase) => getCaseListItem(arrestCase) ?? []);

  return {
    loadSettings: async () => ({ ...settings, ...completeSettingsPatch(settings, {}) }),
    saveSettings: async (patch) => {
      settings = { ...settings, ...patch };
    },

    loadCase: async (caseId) => casesById.get(caseId) ?? null,
    loadActiveCase: async () =>
      getCases()
        .filter(({ status }) => status === 'active')
        .sort(
          (left, right) => left.createdAtMs - right.createdAtMs || compareIds(left.id, right.id),
        )
        .at(-1) ?? null,
    saveCase: async (change) => {
      const caseId = change.arrestCase.id;
      casesById.set(caseId, applyChange(casesById.get(caseId), change));
    },
    deleteCase: async (caseId) => {
      casesById.delete(caseId);
    },

    countClosedCases: async () => getListItems().length,
    listClosedCases: async (limit, cursor) =>
      getListItems()
        .filter((item) => cursor === null || compareNewestFirst(cursor, item) < 0)
        .sort(compareNewestFirst)
        .slice(0, limit),
    listCaseSummaries: async () =>
      getCases().flatMap((arrestCase) => {
        const item = getCaseListItem(arrestCase);
        if (!item) return [];
        const { patient, startedAtMs, durationSec, outcome } = item;
        const metrics = getTreatmentMetrics(arrestCase);
        return { patientType: patient.patientType, startedAtMs, durationSec, outcome, ...metrics };
      }),
  };
}
