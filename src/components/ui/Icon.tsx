import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/providers/ThemeProvider';
import { ICON_SIZE } from '@/theme';
import type { ForegroundColor } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ForegroundColor;
  size?: keyof typeof ICON_SIZE;
}

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'primary', size = 'regular' }: IconProps): ReactNode {
  const { foreground } = useColors();
  return (
    <View aria-hidden>
      <Glyph color={foreground[color]} size={ICON_SIZE[size]} />
    </View>
  );
}
