import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WarningsSheet } from '@/components/sheets/WarningsSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useDeviceWarnings } from '@/hooks/useDeviceWarnings';
import { useOverlays } from '@/hooks/useOverlays';
import { usePressLock } from '@/hooks/usePressLock';
import { useSettings } from '@/hooks/useSettings';
import { useStores } from '@/providers/AppProvider';
import { SPACING } from '@/theme';

/** Shows whether alerts will be noticed, and plays one as it would sound in a case. */
export function ReadinessRow(): ReactNode {
  const { feedback } = useStores();
  const { runLocked } = usePressLock();
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <ReadinessStatus />
      </View>
      <Button
        variant="secondary"
        size="regular"
        label="Test"
        aria-label="Test alert"
        onPress={() => runLocked(() => feedback.signalAlert(['cycle_end']))}
      />
    </Card>
  );
}

function ReadinessStatus(): ReactNode {
  const { soundOn, vibrationOn } = useSettings().settings;
  const { openSheet } = useOverlays();
  const warnings = useDeviceWarnings();

  if (warnings.length > 0) {
    return (
      <Touchable onPress={() => openSheet(<WarningsSheet />)}>
        <ListRow
          leading={<IconBadge icon={TriangleAlert} color="warning" />}
          title="Check alerts"
          subtitle={warnings.map(({ title }) => title).join(' · ')}
          trailing={<Icon icon={ChevronRight} color="neutral" size="small" />}
        />
      </Touchable>
    );
  }
  if (!soundOn) {
    return (
      <ListRow
        leading={<IconBadge icon={VolumeX} color="warning" />}
        title="Sound is off"
        subtitle={vibrationOn ? 'Alerts show and vibrate' : 'Alerts only show on screen'}
      />
    );
  }
  return (
    <ListRow
      leading={<IconBadge icon={Volume2} color="success" />}
      title="Alerts ready"
      subtitle={vibrationOn ? 'Sound, vibration, notifications' : 'Sound and notifications'}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  status: { flex: 1 },
});
