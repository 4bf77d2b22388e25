import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ArrestCase } from '@/domain/arrest-case';
import { getLastEpinephrineAtMs } from '@/domain/case-queries';
import { getNextStep } from '@/domain/next-step';
import { getCycleStartedAtMs } from '@/domain/timers';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { useNowMs } from '@/hooks/useNowMs';
import { useSettings } from '@/hooks/useSettings';
import { useColors } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

import { getUrgencyColor } from './urgency-colors';

/** The cue shares the ring's height with two rows of buttons. */
const OVERLINE_FROM_RING_SIZE = 172;

export function NextStepCue({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { tint } = useColors();
  const { isCompact, ringSize } = useLiveLayout();
  // The cue changes only on a tick of the cycle timer or of the epinephrine timer.
  const cycleNowMs = useNowMs(getCycleStartedAtMs(arrestCase));
  const epinephrineNowMs = useNowMs(getLastEpinephrineAtMs(arrestCase));
  const { text, urgency } = getNextStep(
    arrestCase,
    useSettings().settings,
    Math.max(cycleNowMs, epinephrineNowMs),
  );
  const color = getUrgencyColor(urgency, 'accent');

  return (
    <View
      accessible
      role="group"
      aria-label={`Next: ${text}`}
      style={[styles.cue, { backgroundColor: tint[color] }]}
    >
      {ringSize >= OVERLINE_FROM_RING_SIZE && (
        <AppText variant="overline" color={color}>
          Next
        </AppText>
      )}
      <AppText
        variant={isCompact ? 'headingSmall' : 'heading'}
        shrinksToFit={isCompact}
        testID="next-step"
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    borderRadius: RADIUS.control,
  },
});
