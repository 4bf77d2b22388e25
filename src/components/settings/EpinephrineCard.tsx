import type { ReactNode } from 'react';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { formatCountdown } from '@/domain/formatting';
import { EPINEPHRINE_INTERVAL_SEC_RANGE } from '@/domain/settings';
import { useSettings } from '@/hooks/useSettings';

export function EpinephrineCard(): ReactNode {
  const { settings, updateSettings } = useSettings();
  return (
    <RowCard>
      <ListRow
        title="Reminder"
        subtitle="Tile turns amber"
        trailing={
          <Stepper
            name="epinephrine reminder"
            value={settings.epiReminderSec}
            range={EPINEPHRINE_INTERVAL_SEC_RANGE}
            formatValue={formatCountdown}
            onChange={(epiReminderSec) => updateSettings({ epiReminderSec })}
          />
        }
      />
      <ListRow
        title="Upper limit"
        subtitle="Tile turns red"
        trailing={
          <Stepper
            name="epinephrine upper limit"
            value={settings.epiMaxSec}
            range={{ ...EPINEPHRINE_INTERVAL_SEC_RANGE, min: settings.epiReminderSec }}
            formatValue={formatCountdown}
            onChange={(epiMaxSec) => updateSettings({ epiMaxSec })}
          />
        }
      />
    </RowCard>
  );
}
