import type { ReactNode } from 'react';

import { FigureRow, FigureTile } from '@/components/ui/FigureTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatCount } from '@/domain/formatting';
import type { Statistics } from '@/domain/statistics';

import { formatFraction, formatMedianTime, formatPercent } from './figure-text';

export function Figures({ statistics }: { statistics: Statistics }): ReactNode {
  const { caseCount, rosc, shocksPerCase, duration, firstShock, firstEpinephrine } = statistics;
  return (
    <>
      <FigureRow>
        <FigureTile label="Total cases" value={String(caseCount)} caption="closed" />
        <FigureTile
          label="ROSC rate"
          value={formatPercent(rosc)}
          caption={formatFraction(rosc)}
          testID="rosc-rate"
        />
        <FigureTile
          label="Shocks/case"
          value={String(shocksPerCase)}
          caption={formatCount(caseCount, 'case')}
        />
      </FigureRow>
      <SectionLabel>Median times</SectionLabel>
      <FigureRow>
        <FigureTile
          label="Duration"
          value={formatMedianTime(duration)}
          caption={formatCount(duration.caseCount, 'case')}
        />
        <FigureTile
          label="First shock"
          value={formatMedianTime(firstShock)}
          caption={formatCount(firstShock.caseCount, 'case')}
        />
        <FigureTile
          label="Epinephrine"
          value={formatMedianTime(firstEpinephrine)}
          caption={`first, ${formatCount(firstEpinephrine.caseCount, 'case')}`}
        />
      </FigureRow>
    </>
  );
}
