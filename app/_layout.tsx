import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { useHasActiveCase } from '@/hooks/useActiveCase';
import { useNotificationTap } from '@/hooks/useNotificationTap';
import { useSettings } from '@/hooks/useSettings';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

/** Puts Home below a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <RootStack />
    </AppShell>
  );
}

function RootStack(): ReactNode {
  const isDisclaimerAccepted = useSettings().settings.disclaimerAcceptedAtMs !== null;
  const hasActiveCase = useHasActiveCase();
  useNotificationTap();

  // A route that is not listed here would be reachable before the disclaimer.
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={!isDisclaimerAccepted}>
        <Stack.Screen name="disclaimer" />
      </Stack.Protected>
      <Stack.Protected guard={isDisclaimerAccepted}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="case/[id]" />
        <Stack.Protected guard={!hasActiveCase}>
          <Stack.Screen name="pediatric-setup" />
        </Stack.Protected>
        <Stack.Protected guard={hasActiveCase}>
          <Stack.Screen name="live" />
        </Stack.Protected>
      </Stack.Protected>
    </Stack>
  );
}
