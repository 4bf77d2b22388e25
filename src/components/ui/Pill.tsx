import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';
import type { ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps {
  label: string;
  color?: ColorRole;
  icon?: LucideIcon;
}

export function Pill({ label, color = 'neutral', icon }: PillProps): ReactNode {
  const { tint } = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: tint[color] }]}>
      {icon && <Icon icon={icon} color={color} size="small" />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
