import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

/** The heading above a card. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="overline" color="neutral" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
