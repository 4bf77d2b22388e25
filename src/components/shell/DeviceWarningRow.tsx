import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useHasActiveCase } from '@/hooks/useActiveCase';
import type { DeviceWarning } from '@/hooks/useDeviceWarnings';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices, useStores } from '@/providers/AppProvider';

export const DEVICE_WARNING_ICONS: Record<DeviceWarning['source'], LucideIcon> = {
  sound: VolumeX,
  notifications: BellOff,
};

export function DeviceWarningRow({
  warning: { source, title, consequence },
}: {
  warning: DeviceWarning;
}): ReactNode {
  return (
    <ListRow
      leading={<IconBadge icon={DEVICE_WARNING_ICONS[source]} color="warning" />}
      title={title}
      subtitle={consequence}
      trailing={source === 'notifications' && <PermissionButton />}
    />
  );
}

function PermissionButton(): ReactNode {
  const { notifications } = useServices();
  const { closeSheet } = useOverlays();
  const { notificationPermission, requestNotificationPermission } = useStore(
    useStores().deviceStore,
  );
  // The system's permission dialog would cover the timers.
  const canRequest = !useHasActiveCase() && notificationPermission === 'undetermined';

  function enableNotifications(): void {
    closeSheet();
    if (canRequest) void requestNotificationPermission();
    else notifications.openSystemSettings();
  }

  return (
    <Button
      variant="secondary"
      size="regular"
      label={canRequest ? 'Allow' : 'Open settings'}
      onPress={enableNotifications}
    />
  );
}
