import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { WeightBanner } from '@/components/patient/WeightBanner';
import { WarningsSheet } from '@/components/sheets/WarningsSheet';
import { DEVICE_WARNING_ICONS } from '@/components/shell/DeviceWarningRow';
import { Banner } from '@/components/ui/Banner';
import { acknowledgeMissedAlerts, describeMissedAlerts, getMissedAlerts } from '@/domain/alerts';
import type { ArrestCase } from '@/domain/arrest-case';
import { getPatient } from '@/domain/case-queries';
import { formatCount } from '@/domain/formatting';
import { isWeightNeeded } from '@/domain/patient';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useDeviceWarnings } from '@/hooks/useDeviceWarnings';
import { useOverlays } from '@/hooks/useOverlays';

const MAX_LISTED_ALERT_COUNT = 3;

interface WarningBannerProps {
  arrestCase: ArrestCase;
  /** Whether the banner shares its row, which leaves room for titles only. */
  isNarrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One banner for all warnings. Several are named, most urgent first, and open their list. */
export function WarningBanner({ arrestCase, isNarrow, style }: WarningBannerProps): ReactNode {
  const { runCommand } = useCaseActions(arrestCase.id);
  const { openSheet } = useOverlays();
  const deviceWarnings = useDeviceWarnings();
  const missedAlerts = getMissedAlerts(arrestCase);
  const hasMissedAlerts = missedAlerts.length > 0;
  const titles = [
    ...(hasMissedAlerts ? [formatCount(missedAlerts.length, 'missed alert')] : []),
    ...(isWeightNeeded(getPatient(arrestCase)) ? ['Weight needed'] : []),
    ...deviceWarnings.map(({ title }) => title),
  ];
  const bannerProps = { style, hasFixedHeight: true, onPress: () => openSheet(<WarningsSheet />) };

  if (titles.length === 0) return null;
  if (titles.length > 1 || isNarrow || missedAlerts.length > MAX_LISTED_ALERT_COUNT) {
    return (
      <Banner
        {...bannerProps}
        color={hasMissedAlerts ? 'critical' : 'warning'}
        icon={TriangleAlert}
        message={titles.join(' · ')}
        actionLabel={isNarrow ? undefined : 'View'}
      />
    );
  }
  if (hasMissedAlerts) {
    return (
      <Banner
        {...bannerProps}
        color="critical"
        icon={BellRing}
        message={describeMissedAlerts(missedAlerts)}
        actionLabel="OK"
        onPress={() => runCommand(acknowledgeMissedAlerts())}
      />
    );
  }
  const [deviceWarning] = deviceWarnings;
  if (!deviceWarning) return <WeightBanner arrestCase={arrestCase} style={style} />;
  return (
    <Banner
      {...bannerProps}
      color="warning"
      icon={DEVICE_WARNING_ICONS[deviceWarning.source]}
      message={`${deviceWarning.title}. ${deviceWarning.consequence}`}
    />
  );
}
