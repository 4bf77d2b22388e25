import type { ReactNode } from 'react';

import { RowCard } from '@/components/ui/Card';
import { formatAmount } from '@/domain/formatting';
import { CYCLE_LENGTH_SEC } from '@/domain/timers';
import { useOverlays } from '@/hooks/useOverlays';
import { useSettings } from '@/hooks/useSettings';

import { AdultEnergySheet } from './AdultEnergySheet';
import { MetronomeRateRow } from './MetronomeRateRow';
import { ValueRow } from './ValueRow';

export function CprCard(): ReactNode {
  const { settings } = useSettings();
  const { openSheet } = useOverlays();
  return (
    <RowCard>
      <MetronomeRateRow />
      <ValueRow title="Cycle length" subtitle="Fixed" value={`${CYCLE_LENGTH_SEC} s`} />
      <ValueRow
        title="Adult shock energy"
        subtitle="Also the limit for children"
        value={formatAmount(settings.adultShockJoules, 'J')}
        onPress={() => openSheet(<AdultEnergySheet />)}
      />
    </RowCard>
  );
}
