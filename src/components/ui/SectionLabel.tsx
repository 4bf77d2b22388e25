import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

/** The heading above a card. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="overline" color="neutral" role="heading" style={[styles.text, styles.label]}>
      {children}
    </AppText>
  );
}

/** The small print below a card or field. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" color="neutral" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xs },
  label: { paddingTop: SPACING.sm },
});
