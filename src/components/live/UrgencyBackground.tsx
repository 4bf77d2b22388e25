import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Urgency } from '@/domain/timers';
import { useColors } from '@/providers/ThemeProvider';
import { MOTION } from '@/theme';

interface UrgencyBackgroundProps {
  urgency: Urgency;
  style: StyleProp<ViewStyle>;
  testID: string;
}

/** Fills its parent, and fades between the plain, amber and red backgrounds. */
export function UrgencyBackground({ urgency, style, testID }: UrgencyBackgroundProps): ReactNode {
  const { surface, border, tint, foreground, warningStroke } = useColors();
  const { backgroundColor, borderColor } = {
    normal: { backgroundColor: surface, borderColor: border },
    warning: { backgroundColor: tint.warning, borderColor: warningStroke },
    critical: { backgroundColor: tint.critical, borderColor: foreground.critical },
  }[urgency];
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, { duration: MOTION.durationMs }),
    borderColor: withTiming(borderColor, { duration: MOTION.durationMs }),
  }));

  return <Animated.View testID={testID} style={[StyleSheet.absoluteFill, style, colorStyle]} />;
}
