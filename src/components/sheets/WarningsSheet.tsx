import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { WeightBanner } from '@/components/patient/WeightBanner';
import { DeviceWarningRow } from '@/components/shell/DeviceWarningRow';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { acknowledgeMissedAlerts, describeAlert, getMissedAlerts } from '@/domain/alerts';
import type { ArrestCase } from '@/domain/arrest-case';
import { formatCount } from '@/domain/formatting';
import { useActiveCase } from '@/hooks/useActiveCase';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useDeviceWarnings } from '@/hooks/useDeviceWarnings';
import { useOverlays } from '@/hooks/useOverlays';

/** Lists every current warning, most urgent first, each with its remedy. */
export function WarningsSheet(): ReactNode {
  const activeCase = useActiveCase();
  const deviceWarnings = useDeviceWarnings();
  return (
    <Sheet title="Warnings" cancelLabel="Close">
      {activeCase && <MissedAlertsCard arrestCase={activeCase} />}
      {activeCase && <WeightBanner arrestCase={activeCase} />}
      {deviceWarnings.length > 0 && (
        <RowCard>
          {deviceWarnings.map((warning) => (
            <DeviceWarningRow key={warning.title} warning={warning} />
          ))}
        </RowCard>
      )}
    </Sheet>
  );
}

function MissedAlertsCard({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { runCommand } = useCaseActions(arrestCase.id);
  const { closeSheet } = useOverlays();
  const missedAlerts = getMissedAlerts(arrestCase);
  if (missedAlerts.length === 0) return null;

  function acknowledgeAlerts(): void {
    if (closeSheet()) runCommand(acknowledgeMissedAlerts());
  }

  return (
    <Card>
      <ListRow
        leading={<IconBadge icon={BellRing} color="critical" />}
        title={formatCount(missedAlerts.length, 'missed alert')}
        subtitle={missedAlerts.map(describeAlert).join('\n')}
        trailing={
          <Button variant="secondary" size="regular" label="OK" onPress={acknowledgeAlerts} />
        }
      />
    </Card>
  );
}
