import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

/** A control with a visible label on its left. The control carries its own accessibility label. */
export function LabeledRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="overline" color="neutral" aria-hidden style={styles.label}>
        {label}
      </AppText>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: 56, paddingLeft: SPACING.xs },
  control: { flex: 1 },
});
