import { router } from 'expo-router';
import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title: string;
  /** Named, because a deep link leaves no previous screen to return to. */
  backPath: Href;
  accessory?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, backPath, accessory }: StackHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={() => router.dismissTo(backPath)} />
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
