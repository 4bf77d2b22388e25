import { router } from 'expo-router';

import type { ArrestCase } from '@/domain/arrest-case';
import { reopenCase } from '@/domain/case-commands';
import { getPhase } from '@/domain/case-queries';
import type { CaseCommand } from '@/domain/command';
import type { Patient } from '@/domain/patient';
import { useStores } from '@/providers/AppProvider';

import { useCaseActions } from './useCaseActions';

export function getActiveCasePath(activeCase: ArrestCase): '/live' | '/live/post-rosc' {
  return getPhase(activeCase) === 'post_rosc' ? '/live/post-rosc' : '/live';
}

/** Opens the active case from outside its screens, with Home below it. */
export function openActiveCase(activeCase: ArrestCase): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
  router.navigate(getActiveCasePath(activeCase));
}

/**
 * Returns a function that opens the active case. It first removes any sheet, dialog or toast about
 * a saved case, which on the live screen would seem to be about the current patient.
 */
export function useResumeCase(): (activeCase: ArrestCase) => void {
  const { dialogStore, sheetStore, toastStore } = useStores();
  return (activeCase) => {
    sheetStore.getState().removeOverlay();
    dialogStore.getState().removeOverlay();
    toastStore.getState().dismissToast();
    openActiveCase(activeCase);
  };
}

/** Returns a function that starts a case and opens the live screen. */
export function useStartCase(): (patient: Patient) => void {
  const { caseStore, toastStore } = useStores();
  return (patient) => {
    // A toast about the previous case must not appear in the new one.
    toastStore.getState().dismissToast();
    caseStore.getState().startCase(patient);
    router.navigate('/live');
  };
}

/** Returns a function that closes the active case with `command` and opens it above History. */
export function useCloseCase(caseId: string): (command: CaseCommand) => void {
  const { caseStore, toastStore } = useStores();
  const { runCommand } = useCaseActions(caseId);

  return (command) => {
    // The second tap of a double tap finds the case closed.
    const closedCase = caseStore.getState().activeCase?.id === caseId && runCommand(command);
    if (!closedCase) return;
    toastStore.getState().showToast({
      message: closedCase.status === 'rosc' ? 'Case closed.' : 'Resuscitation terminated.',
      action: { label: 'Undo', onPress: () => runCommand(reopenCase()) },
    });
    router.navigate('/history');
    router.push(`/case/${caseId}`);
  };
}
