import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { LOGO_COLORS } from '@/theme';

/** The shapes of assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={LOGO_COLORS.background} />
        <G
          fill="none"
          stroke={LOGO_COLORS.stroke}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={48} cy={48} r={32} opacity={0.35} />
          <Path d="M48 16a32 32 0 1 1-32 32" />
          <Path d="M16 48h19l6-14 10 28 6-14h9" />
        </G>
      </Svg>
    </View>
  );
}
