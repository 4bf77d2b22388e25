import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { DeleteCaseDialog } from '@/components/sheets/DeleteCaseDialog';
import { ResumeBanner } from '@/components/shell/ResumeBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { LoadErrorState, LoadingState } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ArrestCase } from '@/domain/arrest-case';
import { formatCaseTitle } from '@/domain/case-history';
import { getCaseListItem } from '@/domain/case-summary';
import { useOverlays } from '@/hooks/useOverlays';
import { useSavedCase } from '@/hooks/useSavedCase';

import { CaseReview } from './CaseReview';

export function CaseDetailScreen({ caseId }: { caseId: string }): ReactNode {
  const { data: savedCase, status, refetch } = useSavedCase(caseId);
  const { openDialog } = useOverlays();
  // Stays on screen during the back transition, in place of the not-found state.
  const [deletedCase, setDeletedCase] = useState<ArrestCase | null>(null);
  const arrestCase = savedCase ?? deletedCase;
  const listItem = arrestCase && getCaseListItem(arrestCase);

  function leaveDeletedCase(): void {
    setDeletedCase(arrestCase);
    router.dismissTo('/history');
  }

  function requestDeletion(): void {
    openDialog(<DeleteCaseDialog caseId={caseId} onDeleted={leaveDeletedCase} />);
  }

  if (arrestCase && listItem) {
    const deleteButton = (
      <IconButton icon={Trash2} color="critical" label="Delete case" onPress={requestDeletion} />
    );
    return (
      <Screen
        header={
          <>
            <StackHeader
              title={formatCaseTitle(listItem.startedAtMs)}
              backPath="/history"
              accessory={deleteButton}
            />
            <ResumeBanner />
          </>
        }
      >
        <CaseReview arrestCase={arrestCase} listItem={listItem} />
      </Screen>
    );
  }

  return (
    <Screen header={<StackHeader title="Case" backPath="/history" />}>
      <FormScrollView>
        {status === 'pending' && <LoadingState />}
        {status === 'error' && (
          <LoadErrorState title="This case could not be loaded" onRetry={refetch} />
        )}
        {status === 'success' && (
          <EmptyState
            icon={SearchX}
            title="Case not found"
            message="It is not among the saved cases on this phone. It may have been deleted."
            action={{ label: 'Open History', onPress: () => router.dismissTo('/history') }}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}
