import { createContext, use } from 'react';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { MIN_TARGET_SIZE, MOTION } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.75;

/** `true` inside a row that is being swiped, so that the end of the swipe is not also a press. */
export const IsPressIgnoredContext = createContext(false);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum target size and press feedback. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const isPressIgnored = use(IsPressIgnoredContext);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - MOTION.pressScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPress={isPressIgnored ? undefined : onPress}
      onPressIn={() => pressProgress.set(withSpring(1, MOTION.pressSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, MOTION.pressSpring))}
      style={[styles.target, style, pressStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
});
