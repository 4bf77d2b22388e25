import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/providers/ThemeProvider';
import { RADIUS } from '@/theme';
import type { ColorRole } from '@/theme';

import { Icon } from './Icon';

export function IconBadge({ icon, color }: { icon: LucideIcon; color: ColorRole }): ReactNode {
  const { tint } = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: tint[color] }]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
