import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useColors } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';
import type { ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LONG_MESSAGE_LENGTH = 66;

interface BannerProps {
  color: ColorRole;
  icon: LucideIcon;
  message: string;
  /** Names what a press does. */
  actionLabel?: string;
  /** Keeps the banner one target high, with smaller text for a long message. */
  hasFixedHeight?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays until its cause is resolved. The whole banner is one target. */
export function Banner({
  color,
  icon,
  message,
  actionLabel,
  hasFixedHeight = false,
  onPress,
  style,
}: BannerProps): ReactNode {
  const { tint } = useColors();
  return (
    <Touchable onPress={onPress} style={[styles.banner, { backgroundColor: tint[color] }, style]}>
      <Icon icon={icon} color={color} />
      <AppText
        variant={hasFixedHeight && message.length > LONG_MESSAGE_LENGTH ? 'micro' : 'label'}
        color={color}
        numberOfLines={hasFixedHeight ? 3 : undefined}
        style={[styles.message, !hasFixedHeight && styles.growingMessage]}
      >
        {message}
      </AppText>
      {actionLabel ? (
        <AppText variant="headingSmall" color={color}>
          {actionLabel}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
  growingMessage: { paddingVertical: SPACING.xs },
});
