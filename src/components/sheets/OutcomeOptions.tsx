import CircleStop from 'lucide-react-native/icons/circle-stop';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { OptionCard } from '@/components/ui/OptionCard';
import type { Outcome } from '@/domain/arrest-case';
import { OUTCOME_LABELS } from '@/domain/labels';

interface OutcomeOptionsProps {
  /** Set when the outcome of a closed case is corrected. */
  selectedOutcome?: Outcome;
  onSelect: (outcome: Outcome) => void;
}

export function OutcomeOptions({ selectedOutcome, onSelect }: OutcomeOptionsProps): ReactNode {
  return (
    <>
      <OptionCard
        isLarge
        title={OUTCOME_LABELS.rosc}
        subtitle="Return of spontaneous circulation"
        leading={<IconBadge icon={HeartPulse} color="success" />}
        isSelected={selectedOutcome && selectedOutcome === 'rosc'}
        onPress={() => onSelect('rosc')}
      />
      <OptionCard
        isLarge
        title={OUTCOME_LABELS.terminated}
        subtitle="Resuscitation was stopped"
        leading={<IconBadge icon={CircleStop} color="neutral" />}
        isSelected={selectedOutcome && selectedOutcome === 'terminated'}
        onPress={() => onSelect('terminated')}
      />
    </>
  );
}
