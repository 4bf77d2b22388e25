import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Rhythm } from '@/domain/case-event';
import { useColors } from '@/providers/ThemeProvider';
import { SPACING } from '@/theme';
import type { ColorRole } from '@/theme';

const TRACE_HEIGHT = 36;
/** Enough repetitions to fill the widest card. */
const REPETITION_COUNT = 24;

/** One period of each schematic trace in relative path commands, starting at `baselineY`. */
const TRACES: Record<Rhythm, { color: ColorRole; baselineY: number; period: string }> = {
  vf: {
    color: 'accent',
    baselineY: 18,
    period:
      'q3-14 6 0q2 10 5 0q3-24 6 0q4 26 8 0q2-8 4 0q3 12 6 0q4-28 8 0q3 18 6 0q2-12 5 0q2 6 4 0q3-20 7 0q3 28 7 0',
  },
  pvt: { color: 'accent', baselineY: 33, period: 'q10-60 21 0' },
  pea: { color: 'neutral', baselineY: 21, period: 'h18q3 0 5-8q3-12 6 4q3 16 6 8q2-4 5-4h24' },
  asystole: { color: 'neutral', baselineY: 20, period: 'q20-2 40 0t40 0' },
  organized: {
    color: 'success',
    baselineY: 23,
    period: 'h8q3-6 6 0h5l2 3 3-23 3 29 2-9h6q5-10 10 0h10',
  },
};

export function RhythmTrace({ rhythm }: { rhythm: Rhythm }): ReactNode {
  const { color, baselineY, period } = TRACES[rhythm];
  return (
    <View aria-hidden style={styles.trace}>
      <Svg width="100%" height={TRACE_HEIGHT}>
        <Path
          d={`M1 ${baselineY}${period.repeat(REPETITION_COUNT)}`}
          stroke={useColors().foreground[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  trace: { marginBottom: SPACING.xs, overflow: 'hidden' },
});
