import CircleStop from 'lucide-react-native/icons/circle-stop';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { OptionCard } from '@/components/ui/OptionCard';
import type { Outcome } from '@/domain/arrest-case';
import { OUTCOME_LABELS } from '@/domain/labels';

const OUTCOME_OPTIONS = [
  {
    outcome: 'rosc',
    subtitle: 'Return of spontaneous circulation',
    icon: HeartPulse,
    color: 'success',
  },
  {
    outcome: 'terminated',
    subtitle: 'Resuscitation was stopped',
    icon: CircleStop,
    color: 'neutral',
  },
] as const;

interface OutcomeOptionsProps {
  /** Set when the outcome of a closed case is corrected. */
  selectedOutcome?: Outcome;
  onSelect: (outcome: Outcome) => void;
}

export function OutcomeOptions({ selectedOutcome, onSelect }: OutcomeOptionsProps): ReactNode {
  return OUTCOME_OPTIONS.map(({ outcome, subtitle, icon, color }) => (
    <OptionCard
      key={outcome}
      isLarge
      title={OUTCOME_LABELS[outcome]}
      subtitle={subtitle}
      leading={<IconBadge icon={icon} color={color} />}
      isSelected={selectedOutcome && selectedOutcome === outcome}
      onPress={() => onSelect(outcome)}
    />
  ));
}
