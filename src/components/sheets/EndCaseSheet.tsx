import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import type { ArrestCase, Outcome } from '@/domain/arrest-case';
import { closeAtLastActivity } from '@/domain/case-commands';
import { getLastActivityAtMs } from '@/domain/case-queries';
import { logEvents } from '@/domain/event-commands';
import { formatClockTime } from '@/domain/formatting';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useCloseCase } from '@/hooks/useCaseNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import { SPACING } from '@/theme';

import { DeleteCaseDialog } from './DeleteCaseDialog';
import { OutcomeOptions } from './OutcomeOptions';

export function EndCaseSheet({ caseId }: { caseId: string }): ReactNode {
  const { logNow } = useCaseActions(caseId);
  const closeCase = useCloseCase(caseId);
  const { closeSheet, openDialog } = useOverlays();

  function selectOutcome(outcome: Outcome): void {
    if (!closeSheet()) return;
    if (outcome === 'rosc') {
      logNow({ type: 'rosc' });
      return;
    }
    openDialog(
      <Dialog
        title="Terminate resuscitation?"
        message="This records the time of termination, stops the timers and closes the case."
        confirmLabel="Terminate"
        cancelLabel="Continue CPR"
        onConfirm={() => closeCase(logEvents([{ type: 'terminate' }]))}
      />,
    );
  }

  return (
    <Sheet title="End case">
      <OutcomeOptions onSelect={selectOutcome} />
      <DiscardCaseButton caseId={caseId} />
    </Sheet>
  );
}

/** Ends a case that was left running, at the time of its last event. */
export function EndIdleCaseSheet({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const closeCase = useCloseCase(arrestCase.id);
  const { closeSheet } = useOverlays();
  return (
    <Sheet title="How did it end?">
      <AppText variant="bodySmall" color="neutral">
        The case will end with its last entry, at {formatClockTime(getLastActivityAtMs(arrestCase))}
        . You can correct the time afterwards.
      </AppText>
      <OutcomeOptions
        onSelect={(outcome) => {
          if (closeSheet()) closeCase(closeAtLastActivity(outcome));
        }}
      />
      <DiscardCaseButton caseId={arrestCase.id} />
    </Sheet>
  );
}

function DiscardCaseButton({ caseId }: { caseId: string }): ReactNode {
  const { closeSheet, openDialog } = useOverlays();

  function requestDiscard(): void {
    if (closeSheet()) openDialog(<DeleteCaseDialog caseId={caseId} />);
  }

  return (
    <Button
      variant="criticalOutline"
      size="regular"
      icon={Trash2}
      label="Started by mistake"
      onPress={requestDiscard}
      style={styles.discardButton}
    />
  );
}

const styles = StyleSheet.create({
  discardButton: { alignSelf: 'center', marginVertical: SPACING.md },
});
