import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useSettings } from '@/hooks/useSettings';
import { createStyleHook } from '@/providers/ThemeProvider';
import { MOTION, RADIUS, SPACING } from '@/theme';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * SPACING.xs;

interface SwitchRowProps {
  settingKey: 'soundOn' | 'vibrationOn' | 'diagnosticsConsent';
  title: string;
  subtitle: string;
}

/** The whole row is one switch. The track only shows its state and is not a second control. */
export function SwitchRow({ settingKey, title, subtitle }: SwitchRowProps): ReactNode {
  const { settings, updateSettings } = useSettings();
  const isOn = settings[settingKey];
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => updateSettings({ [settingKey]: !isOn })}
    >
      <ListRow title={title} subtitle={subtitle} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION.durationMs }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.onThumb, slideStyle]} />
    </View>
  );
}

const useStyles = createStyleHook(({ border, foreground }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: border,
  },
  onTrack: { backgroundColor: foreground.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: foreground.neutral,
  },
  onThumb: { backgroundColor: foreground.inverse },
}));
