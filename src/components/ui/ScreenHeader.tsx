import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

interface ScreenHeaderProps {
  overline: string;
  title: string;
  accessory?: ReactNode;
}

/** The header of a tab. */
export function ScreenHeader({ overline, title, accessory }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="overline" color="neutral">
          {overline}
        </AppText>
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  text: { paddingLeft: SPACING.xs },
});
