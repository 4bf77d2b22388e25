import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { useStores } from '@/providers/AppProvider';

interface DeleteCaseDialogProps {
  caseId: string;
  onDeleted?: () => void;
}

export function DeleteCaseDialog({ caseId, onDeleted }: DeleteCaseDialogProps): ReactNode {
  const { caseStore, toastStore } = useStores();

  function deleteCase(): void {
    caseStore.getState().deleteCase(caseId);
    toastStore.getState().showToast({ message: 'Case deleted.' });
    onDeleted?.();
  }

  return (
    <Dialog
      title="Delete this case?"
      message="The case and all its entries are erased from this phone. This cannot be undone."
      confirmLabel="Delete case"
      cancelLabel="Keep case"
      onConfirm={deleteCase}
    />
  );
}
