import type { ReactNode } from 'react';

import { FigureRow, FigureTile } from '@/components/ui/FigureTile';
import type { ArrestCase, Outcome } from '@/domain/arrest-case';
import { getDoses, getEvents } from '@/domain/case-queries';
import { getTreatmentMetrics } from '@/domain/case-summary';
import type { CaseListItem } from '@/domain/case-summary';
import { MISSING_VALUE_TEXT, formatCount, formatElapsed } from '@/domain/formatting';

interface CaseFiguresProps {
  arrestCase: ArrestCase;
  listItem: CaseListItem;
}

function formatFirstTime(elapsedSec: number | null): string {
  return elapsedSec === null ? MISSING_VALUE_TEXT : formatElapsed(elapsedSec);
}

function describeDuration(arrestCase: ArrestCase, outcome: Outcome): string {
  if (outcome === 'terminated') return 'to termination';
  return getEvents(arrestCase, 'rearrest').length > 0 ? 'to final ROSC' : 'to ROSC';
}

export function CaseFigures({ arrestCase, listItem }: CaseFiguresProps): ReactNode {
  const { firstShockSec, firstEpinephrineSec, shockCount } = getTreatmentMetrics(arrestCase);
  const doseCount = getDoses(arrestCase, 'epinephrine').length;
  return (
    <FigureRow>
      <FigureTile
        label="Duration"
        value={formatElapsed(listItem.durationSec)}
        caption={describeDuration(arrestCase, listItem.outcome)}
      />
      <FigureTile
        label="First shock"
        value={formatFirstTime(firstShockSec)}
        caption={shockCount > 0 ? formatCount(shockCount, 'shock') : 'none given'}
      />
      <FigureTile
        label="Epinephrine"
        value={formatFirstTime(firstEpinephrineSec)}
        caption={doseCount > 0 ? `first of ${doseCount}` : 'none given'}
      />
    </FigureRow>
  );
}
