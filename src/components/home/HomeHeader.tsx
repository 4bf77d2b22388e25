import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/shell/Logo';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/theme';

export function HomeHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <Logo size={40} />
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          ResusTempo
        </AppText>
        <AppText variant="caption" color="neutral">
          Support tool only. Follow local protocol.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1 },
});
