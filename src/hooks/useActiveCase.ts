import { useStore } from 'zustand';

import type { ArrestCase } from '@/domain/arrest-case';
import { useStores } from '@/providers/AppProvider';

export function useActiveCase(): ArrestCase | null {
  return useStore(useStores().caseStore, (state) => state.activeCase);
}

export function useHasActiveCase(): boolean {
  return useStore(useStores().caseStore, (state) => state.activeCase !== null);
}
