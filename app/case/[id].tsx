import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ActiveCaseRedirect } from '@/components/case-detail/ActiveCaseRedirect';
import { CaseDetailScreen } from '@/components/case-detail/CaseDetailScreen';
import { useStores } from '@/providers/AppProvider';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

export default function CaseDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A deep link or the Undo of a termination can make this the ID of the active case.
  const matchingActiveCase = useStore(useStores().caseStore, ({ activeCase }) =>
    activeCase?.id === id ? activeCase : null,
  );
  if (matchingActiveCase) return <ActiveCaseRedirect activeCase={matchingActiveCase} />;
  return <CaseDetailScreen key={id} caseId={id} />;
}
