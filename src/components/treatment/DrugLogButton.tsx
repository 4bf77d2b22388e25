import type { ReactNode } from 'react';

import type { ArrestCase } from '@/domain/arrest-case';
import type { Drug } from '@/domain/case-event';
import { getLastDoseAtMs } from '@/domain/case-queries';
import { formatAmount, formatNumber } from '@/domain/formatting';
import { getDefaultRoute, isRecentDose, suggestNextDose } from '@/domain/treatment-queries';
import { useServices } from '@/providers/AppProvider';

import { LogButton } from './LogButton';

interface DrugLogButtonProps {
  arrestCase: ArrestCase;
  drug: Drug;
  caption: string;
  loggedCount: number;
  onOpenSheet: () => void;
  testID: string;
}

export function DrugLogButton({
  arrestCase,
  drug,
  caption,
  ...buttonProps
}: DrugLogButtonProps): ReactNode {
  const { clock } = useServices();
  const { doseMg, exactDoseMg, isCapped } = suggestNextDose(arrestCase, drug);
  const sharedProps = { ...buttonProps, caseId: arrestCase.id };

  if (doseMg === null) {
    return <LogButton {...sharedProps} detail={null} label="Enter dose" captions={[caption]} />;
  }
  if (exactDoseMg !== null) {
    const choices = `${formatNumber(doseMg)} or ${formatAmount(exactDoseMg, 'mg')}`;
    return <LogButton {...sharedProps} detail={null} label="Choose dose" captions={[choices]} />;
  }
  const lastDoseAtMs = getLastDoseAtMs(arrestCase, drug);
  return (
    <LogButton
      {...sharedProps}
      detail={{ type: 'drug', drug, doseMg, route: getDefaultRoute(arrestCase) }}
      needsConfirmation={() => isRecentDose(lastDoseAtMs, clock.getNowMs())}
      label={`Log ${formatAmount(doseMg, 'mg')}`}
      captions={isCapped ? [caption, 'maximum dose'] : [caption]}
    />
  );
}
