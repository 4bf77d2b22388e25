import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/shell/Logo';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { DISCLAIMER_TEXT } from '@/domain/labels';
import { useSettings } from '@/hooks/useSettings';
import { useServices, useStores } from '@/providers/AppProvider';
import { SPACING } from '@/theme';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

const KEY_POINTS = [
  {
    icon: ShieldCheck,
    title: 'You decide',
    subtitle: 'Every dose and energy is a suggestion you can edit.',
  },
  {
    icon: Lock,
    title: 'Cases stay on this phone',
    subtitle: 'No account and no connection needed.',
  },
  {
    icon: Bell,
    title: 'Alerts',
    subtitle: 'Allow notifications next to get them in the background.',
  },
];

export default function DisclaimerRoute(): ReactNode {
  const { clock } = useServices();
  const { deviceStore } = useStores();
  const { updateSettings } = useSettings();

  function acceptDisclaimer(): void {
    updateSettings({ disclaimerAcceptedAtMs: clock.getNowMs() });
    void deviceStore.getState().requestNotificationPermission();
  }

  return (
    <Screen footer={<Button variant="accent" label="I understand" onPress={acceptDisclaimer} />}>
      <FormScrollView>
        <View style={styles.statement}>
          <Logo size={88} />
          <AppText variant="screenTitle" role="heading" isCentered>
            A support tool only
          </AppText>
          <AppText color="neutral" isCentered>
            {DISCLAIMER_TEXT}
          </AppText>
        </View>
        <RowCard>
          {KEY_POINTS.map(({ icon, title, subtitle }) => (
            <ListRow
              key={title}
              leading={<IconBadge icon={icon} color="accent" />}
              title={title}
              subtitle={subtitle}
            />
          ))}
        </RowCard>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statement: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
  },
});
