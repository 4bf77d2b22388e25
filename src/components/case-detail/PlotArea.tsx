import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';

import { TREATMENT_ICONS } from '@/components/treatment/treatment-icons';
import type { CasePlot, SeriesKey } from '@/domain/case-plot';
import { clampValue } from '@/domain/clamp';
import { useColors } from '@/providers/ThemeProvider';
import { FIXED_AREA_MAX_FONT_SCALE, FONT_FAMILY, SPACING, TEXT_STYLES } from '@/theme';
import type { ColorRole } from '@/theme';

export const PLOT_ROW_HEIGHT = SPACING.xl;

/** Leaves room for a marker or a tick label at either end of the axis. */
const AXIS_INSET = SPACING.md;
const MARKER_HEIGHT = 12;
const MARKER_WIDTH = { min: 1.5, max: 11.5 };
/** A marker covers at most this long, so those of consecutive cycles stay apart in a long case. */
const MARKER_SPAN_SEC = 70;

function getSeriesColor(key: SeriesKey): ColorRole {
  return key === 'rhythm' || key === 'other' ? 'neutral' : TREATMENT_ICONS[key].color;
}

/** One row per series and one for the axis. A series is one path, whatever its event count. */
export function PlotArea({ plot }: { plot: CasePlot }): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && <PlotSvg plot={plot} width={width} />}
    </View>
  );
}

function PlotSvg({ plot, width }: { plot: CasePlot; width: number }): ReactNode {
  const { border, foreground, tint } = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, FIXED_AREA_MAX_FONT_SCALE);
  const { series, roscIntervals, axisEndSec, ticksMinutes } = plot;
  const gridHeight = series.length * PLOT_ROW_HEIGHT;
  const pointsPerSec = (width - 2 * AXIS_INSET) / axisEndSec;
  const markerWidth = clampValue(
    MARKER_SPAN_SEC * pointsPerSec,
    MARKER_WIDTH.min,
    MARKER_WIDTH.max,
  );

  const getX = (timeSec: number): number => AXIS_INSET + timeSec * pointsPerSec;
  const getRowY = (rowIndex: number): number => (rowIndex + 0.5) * PLOT_ROW_HEIGHT;
  const createLinesPath = (
    timesSec: number[],
    centerY = gridHeight / 2,
    length = gridHeight,
  ): string =>
    timesSec.map((timeSec) => `M${getX(timeSec)} ${centerY - length / 2}v${length}`).join('');

  return (
    <Svg width={width} height={gridHeight + PLOT_ROW_HEIGHT}>
      {roscIntervals.map(({ startSec, endSec }, index) => (
        <Rect
          key={index}
          x={getX(startSec)}
          width={getX(endSec) - getX(startSec)}
          height={gridHeight}
          fill={tint.success}
        />
      ))}
      <Path
        d={createLinesPath(ticksMinutes.map((tickMinutes) => tickMinutes * 60))}
        stroke={border}
        strokeDasharray="2 3"
      />
      <Path
        d={series.map((_, index) => `M${getX(0)} ${getRowY(index)}H${getX(axisEndSec)}`).join('')}
        stroke={border}
        strokeWidth={2}
      />
      <Path
        d={createLinesPath(roscIntervals.map(({ startSec }) => startSec))}
        stroke={foreground.success}
      />
      <Path
        d={createLinesPath(roscIntervals.map(({ endSec }) => endSec))}
        stroke={foreground.critical}
      />
      {series.map(({ key, timesSec }, index) => (
        <Path
          key={key}
          d={createLinesPath(timesSec, getRowY(index), MARKER_HEIGHT - markerWidth)}
          stroke={foreground[getSeriesColor(key)]}
          strokeWidth={markerWidth}
          strokeLinecap="round"
        />
      ))}
      {ticksMinutes.map((tickMinutes) => (
        <Text
          key={tickMinutes}
          x={getX(tickMinutes * 60)}
          y={getRowY(series.length) + SPACING.xs}
          textAnchor="middle"
          fontFamily={FONT_FAMILY.regular}
          fontSize={Number(TEXT_STYLES.caption.fontSize) * fontScale}
          fill={foreground.neutral}
        >
          {tickMinutes}
        </Text>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
