import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

/** The small print below a card or field. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" color="neutral" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
