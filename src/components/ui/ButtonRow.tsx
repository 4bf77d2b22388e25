import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Button } from './Button';

/** Fills its width with `RowButton`s, and wraps them when a large font needs it. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function RowButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button variant="secondary" size="regular" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
