import type { ArrestCase } from '@/domain/arrest-case';
import type { CaseChange } from '@/domain/case-change';
import type { CaseEvent, EventDetail } from '@/domain/case-event';
import type { CaseCommand } from '@/domain/command';
import { logEvents, restoreEvents } from '@/domain/event-commands';
import { describeEventDetail } from '@/domain/event-description';
import type { Result } from '@/domain/result';

import type { Stores } from './stores';

const RESTORE_LABEL = 'Restore';

/** Case commands with the feedback that the user gets for them. */
export interface CaseActions {
  /** Runs `command`. The caller shows a rejection, for example beside a field. */
  tryCommand: (command: CaseCommand) => Result<CaseChange>;
  /** Runs `command` and returns the new case. A rejection returns `null` and shows a toast. */
  runCommand: (command: CaseCommand) => ArrestCase | null;
  /** Logs the events of one tap at the current time, like `runCommand`. */
  logNow: (...details: EventDetail[]) => ArrestCase | null;
}

export function createCaseActions(
  { caseStore, feedback, toastStore }: Stores,
  caseId: string,
): CaseActions {
  const { showToast, dismissToast } = toastStore.getState();

  function reportChange({ changedEvents, removedEvents }: CaseChange): void {
    if (changedEvents.length === 0 && removedEvents.length === 0) return;
    feedback.signalEntry();
    if (removedEvents.length === 0) {
      // A new entry usually replaces the removed one, so Restore would duplicate it.
      dismissToast();
      return;
    }
    if (removedEvents.some(({ detail }) => detail.type === 'terminate')) {
      // Restore would close the case again without its confirmation.
      showToast({ message: 'Termination undone. The timers are running.' });
      return;
    }
    offerRestore(removedEvents);
  }

  /** After several removals in a row, each Restore brings back the offer for the one before. */
  function offerRestore(removedEvents: readonly CaseEvent[]): void {
    const { toast: previousToast } = toastStore.getState();
    function restoreRemoval(): void {
      const isRestored = runCommand(restoreEvents(removedEvents)) !== null;
      if (isRestored && previousToast?.action?.label === RESTORE_LABEL) showToast(previousToast);
    }
    const descriptions = removedEvents.map(({ detail }) => describeEventDetail(detail));
    showToast({
      message: `Removed: ${descriptions.join(', ')}`,
      action: { label: RESTORE_LABEL, onPress: restoreRemoval },
    });
  }

  function tryCommand(command: CaseCommand): Result<CaseChange> {
    const result = caseStore.getState().applyCommand(caseId, command);
    if (result.isOk) reportChange(result.value);
    return result;
  }

  function runCommand(command: CaseCommand): ArrestCase | null {
    const result = tryCommand(command);
    if (result.isOk) return result.value.arrestCase;
    showToast({ message: result.message });
    return null;
  }

  return { tryCommand, runCommand, logNow: (...details) => runCommand(logEvents(details)) };
}
