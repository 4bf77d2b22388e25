import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { createCase } from '@/domain/arrest-case';
import type { ArrestCase } from '@/domain/arrest-case';
import { getCaseChange } from '@/domain/case-change';
import type { CaseChange } from '@/domain/case-change';
import { getLastActivityAtMs } from '@/domain/case-queries';
import type { CaseCommand } from '@/domain/command';
import type { Patient } from '@/domain/patient';
import { createFailure, createSuccess } from '@/domain/result';
import type { Result } from '@/domain/result';
import type { Services } from '@/services/services';
import type { WriteQueue } from '@/services/storage/write-queue';

import { getCaseQueryKey } from './saved-case-cache';

export interface CaseState {
  activeCase: ArrestCase | null;
  /** Returns the latest version of the active case or of a loaded closed case. */
  findCase: (caseId: string) => ArrestCase | null;
  /** Does nothing while a case is active. */
  startCase: (patient: Patient) => void;
  /** Makes a stored case the active one. Does nothing while a case is active. */
  hydrateActiveCase: (storedCase: ArrestCase) => void;
  /** Runs `command` on the active case or on a loaded closed case, then queues the write. */
  applyCommand: (caseId: string, command: CaseCommand) => Result<CaseChange>;
  deleteCase: (caseId: string) => void;
}

export type CaseStore = StoreApi<CaseState>;

/** The active case lives in this store, and loaded closed cases live in `queryClient`. */
export function createCaseStore(
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  writeQueue: WriteQueue,
  queryClient: QueryClient,
): CaseStore {
  const { enqueueWrite } = writeQueue.getState();

  return createStore<CaseState>((set, get) => {
    function findCase(caseId: string): ArrestCase | null {
      const { activeCase } = get();
      if (activeCase?.id === caseId) return activeCase;
      return queryClient.getQueryData<ArrestCase | null>(getCaseQueryKey(caseId)) ?? null;
    }

    function publishCase(caseId: string, arrestCase: ArrestCase | null): void {
      queryClient.setQueryData(getCaseQueryKey(caseId), arrestCase);
      if (arrestCase?.status === 'active') set({ activeCase: arrestCase });
      else if (get().activeCase?.id === caseId) set({ activeCase: null });
    }

    function applyChange(change: CaseChange): void {
      // Enqueued first: a subscriber may run another command, whose write must follow this one.
      enqueueWrite({ operation: 'save_case', change });
      publishCase(change.arrestCase.id, change.arrestCase);
    }

    return {
      activeCase: null,
      findCase,
      startCase(patient) {
        if (get().activeCase) return;
        clock.resetOffset();
        applyChange(getCaseChange(null, createCase(createId(), patient, clock.getNowMs())));
      },
      hydrateActiveCase(storedCase) {
        if (get().activeCase) return;
        const firedAtMs = storedCase.firedAlerts.map(({ deadlineAtMs }) => deadlineAtMs);
        clock.resetOffset(Math.max(getLastActivityAtMs(storedCase), ...firedAtMs));
        set({ activeCase: storedCase });
      },
      applyCommand(caseId, command) {
        const previousCase = findCase(caseId);
        if (!previousCase) return createFailure('This case was deleted.');
        const result = command(previousCase, { nowMs: clock.getNowMs(), createId });
        if (!result.isOk) return result;

        const { activeCase } = get();
        if (result.value.status === 'active' && activeCase && activeCase.id !== caseId) {
          return createFailure('End the active case first.');
        }
        const change = getCaseChange(previousCase, result.value);
        if (result.value !== previousCase) applyChange(change);
        return createSuccess(change);
      },
      deleteCase(caseId) {
        enqueueWrite({ operation: 'delete_case', caseId });
        publishCase(caseId, null);
      },
    };
  });
}
