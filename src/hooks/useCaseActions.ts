import { useMemo } from 'react';

import { useStores } from '@/providers/AppProvider';
import { createCaseActions } from '@/stores/case-actions';
import type { CaseActions } from '@/stores/case-actions';

/** Returns the user's actions on the active case or on a loaded closed case. */
export function useCaseActions(caseId: string): CaseActions {
  const stores = useStores();
  return useMemo(() => createCaseActions(stores, caseId), [stores, caseId]);
}
