import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { LARGE_TARGET_SIZE, SPACING } from '@/theme';

import { AppText } from './AppText';

const MIN_TEXT_WIDTH = 112;

interface ListRowProps {
  title: string;
  /** Small text at the end of the title's line. */
  titleNote?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Moves below the text when a large font leaves no room beside it. */
  trailing?: ReactNode;
}

/** The layout of one row of a card. Wrap it in a `Touchable` to make it a control. */
export function ListRow({
  title,
  titleNote,
  subtitle,
  leading,
  trailing,
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            {titleNote ? (
              <AppText variant="caption" color="neutral">
                {titleNote}
              </AppText>
            ) : null}
          </View>
          {subtitle ? (
            <AppText variant="caption" color="neutral">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: LARGE_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { maxWidth: '100%' },
});
