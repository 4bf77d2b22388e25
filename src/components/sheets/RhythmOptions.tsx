import type { ReactNode } from 'react';

import { OptionCard, OptionGrid } from '@/components/ui/OptionCard';
import { isShockableRhythm, rhythmSchema } from '@/domain/case-event';
import type { Rhythm } from '@/domain/case-event';
import { RHYTHM_LABELS } from '@/domain/labels';

import { RhythmTrace } from './RhythmTrace';

interface RhythmOptionsProps {
  /** Set when a logged rhythm is edited. */
  selectedRhythm?: Rhythm;
  onSelect: (rhythm: Rhythm) => void;
}

function describeRhythm(rhythm: Rhythm): { title: string; subtitle: string } {
  if (rhythm === 'organized') return { title: 'Organized rhythm', subtitle: 'Check for a pulse' };
  return {
    title: RHYTHM_LABELS[rhythm],
    subtitle: isShockableRhythm(rhythm) ? 'Shockable' : 'Not shockable',
  };
}

export function RhythmOptions({ selectedRhythm, onSelect }: RhythmOptionsProps): ReactNode {
  return (
    <OptionGrid>
      {rhythmSchema.options.map((rhythm) => (
        <OptionCard
          key={rhythm}
          {...describeRhythm(rhythm)}
          isLarge
          illustration={!selectedRhythm && <RhythmTrace rhythm={rhythm} />}
          isSelected={selectedRhythm && selectedRhythm === rhythm}
          onPress={() => onSelect(rhythm)}
        />
      ))}
    </OptionGrid>
  );
}
