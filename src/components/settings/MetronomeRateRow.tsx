import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { METRONOME_BPM_RANGE } from '@/domain/settings';
import { useSettings } from '@/hooks/useSettings';

export function MetronomeRateRow(): ReactNode {
  const { settings, updateSettings } = useSettings();
  return (
    <ListRow
      title="Metronome rate"
      subtitle={`${METRONOME_BPM_RANGE.min}–${METRONOME_BPM_RANGE.max} per minute`}
      trailing={
        <Stepper
          name="metronome rate"
          value={settings.metronomeBpm}
          range={METRONOME_BPM_RANGE}
          onChange={(metronomeBpm) => updateSettings({ metronomeBpm })}
        />
      }
    />
  );
}
