import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TEXT_STYLES } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface FigureTileProps {
  label: string;
  value: string;
  caption: string;
  /** Set on the value. */
  testID?: string;
}

export function FigureTile({ label, value, caption, testID }: FigureTileProps): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}, ${caption}`} style={styles.tile}>
      <AppText variant="overline" color="neutral">
        {label}
      </AppText>
      <AppText
        variant={value.length > 'mm:ss'.length ? 'digitsSmall' : 'digits'}
        style={styles.value}
        testID={testID}
      >
        {value}
      </AppText>
      <AppText variant="caption" color="neutral">
        {caption}
      </AppText>
    </Card>
  );
}

/** Lays out three tiles per line, and fewer when a value needs the room. */
export function FigureRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  value: { lineHeight: TEXT_STYLES.digits.lineHeight },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    gap: SPACING.xxs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
