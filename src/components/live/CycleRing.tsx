import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { ArrestCase } from '@/domain/arrest-case';
import { getLastRhythm } from '@/domain/case-queries';
import { formatCountdown } from '@/domain/formatting';
import { RHYTHM_LABELS } from '@/domain/labels';
import { CYCLE_LENGTH_SEC, getCycleCount } from '@/domain/timers';
import type { CycleState } from '@/domain/timers';
import { useCycleState } from '@/hooks/useCaseTimers';
import { useColors } from '@/providers/ThemeProvider';
import { RADIUS } from '@/theme';

import { UrgencyBackground } from './UrgencyBackground';
import { getUrgencyColor } from './urgency-colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH_RATIO = 0.068;
const HUGE_DIGITS_FROM_SIZE = 168;

function describeCycle(arrestCase: ArrestCase, { urgency, overdueSec }: CycleState): string {
  if (urgency === 'critical') return `Overdue ${formatCountdown(overdueSec)}`;
  if (urgency === 'warning') return 'Get ready';
  const lastRhythm = getLastRhythm(arrestCase);
  return lastRhythm ? `Last: ${RHYTHM_LABELS[lastRhythm]}` : 'No rhythm yet';
}

export function CycleRing({
  arrestCase,
  size,
}: {
  arrestCase: ArrestCase;
  size: number;
}): ReactNode {
  const cycle = useCycleState(arrestCase);
  const title = `Cycle ${getCycleCount(arrestCase)}`;
  const remainingTime = formatCountdown(cycle.remainingSec);
  const caption = describeCycle(arrestCase, cycle);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${title}, ${remainingTime} left, ${caption}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <UrgencyBackground urgency={cycle.urgency} style={styles.disc} testID="cycle-background" />
      <CycleArc cycle={cycle} size={size} />
      <AppText variant="overline" color="neutral">
        {title}
      </AppText>
      <AppText
        variant={size >= HUGE_DIGITS_FROM_SIZE ? 'digitsHuge' : 'digitsLarge'}
        color={getUrgencyColor(cycle.urgency, 'primary')}
        testID="cycle-time"
      >
        {remainingTime}
      </AppText>
      <AppText
        variant={cycle.urgency === 'normal' ? 'caption' : 'captionStrong'}
        color={getUrgencyColor(cycle.urgency, 'neutral')}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

function CycleArc({
  cycle: { remainingSec, urgency },
  size,
}: {
  cycle: CycleState;
  size: number;
}): ReactNode {
  const { border, foreground, warningStroke } = useColors();
  const strokeWidth = size * STROKE_WIDTH_RATIO;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  // An overdue ring is drawn full, so that the red is seen at a glance.
  const fraction = remainingSec === 0 ? 1 : remainingSec / CYCLE_LENGTH_SEC;
  const nextFraction = remainingSec === 0 ? 1 : (remainingSec - 1) / CYCLE_LENGTH_SEC;
  const drawnFraction = useSharedValue(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
  }));

  useEffect(() => {
    drawnFraction.set(fraction);
    drawnFraction.set(withTiming(nextFraction, { duration: 1000, easing: Easing.linear }));
  }, [drawnFraction, fraction, nextFraction]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.arc]}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={border} />
        <AnimatedCircle
          {...circleProps}
          stroke={
            urgency === 'warning' ? warningStroke : foreground[getUrgencyColor(urgency, 'accent')]
          }
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  disc: { margin: 1, borderRadius: RADIUS.pill },
  arc: { transform: [{ rotate: '-90deg' }] },
  caption: { marginTop: -2 },
});
