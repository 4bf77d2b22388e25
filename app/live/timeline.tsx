import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LateEntryButtons } from '@/components/post-rosc/LateEntryButtons';
import { LiveTimeline } from '@/components/timeline/LiveTimeline';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useActiveCase } from '@/hooks/useActiveCase';
import { SPACING } from '@/theme';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

export default function TimelineRoute(): ReactNode {
  const activeCase = useActiveCase();
  return (
    <Screen
      header={<StackHeader title="Timeline" backPath="/live/post-rosc" />}
      footer={activeCase && <LateEntryButtons arrestCase={activeCase} />}
    >
      <View style={styles.content}>{activeCase && <LiveTimeline arrestCase={activeCase} />}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
