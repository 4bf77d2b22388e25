import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import type { BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import type { Bin } from '@/domain/histograms';
import { useColors } from '@/providers/ThemeProvider';
import { FONT_FAMILY, MAX_CONTENT_WIDTH, SPACING } from '@/theme';
import type { ColorRole } from '@/theme';

const LABEL_FONT_SIZE = 12;
const VERTICAL_CHART_HEIGHT = 168;
const MIN_COLUMN_WIDTH = 46;
const MAX_BAR_WIDTH = 36;
const ROW_HEIGHT = 28;
const BAR_THICKNESS_RATIO = 0.72;
/** Keeps a bin with no cases, or with a tiny share of them, visible on the baseline. */
const MIN_BAR_LENGTH = 2;
/** The space that the library reserves above and below the plot, in total. */
const PLOT_PADDING = 52;
/** The value axis extends this far beyond the longest bar, to fit its count. */
const HEADROOM_RATIO = 0.25;

export interface ColoredBin extends Bin {
  color: ColorRole;
}

interface HistogramChartProps {
  bins: readonly ColoredBin[];
  accessibilityLabel: string;
}

/** Fills the width of a card. Two bins, or more than fit side by side, are drawn as rows. */
export function HistogramChart({ bins, accessibilityLabel }: HistogramChartProps): ReactNode {
  const { border, foreground, surface } = useColors();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const columnWidth = width / bins.length;
  const isHorizontal = bins.length <= 2 || columnWidth < MIN_COLUMN_WIDTH * fontScale;
  const maxCount = Math.max(1, ...bins.map(({ caseCount }) => caseCount));

  const layoutProps = isHorizontal
    ? ({
        orientation: 'horizontal',
        height: bins.length * ROW_HEIGHT * fontScale + PLOT_PADDING,
        barWidthRatio: BAR_THICKNESS_RATIO,
      } as const)
    : ({
        orientation: 'vertical',
        height: VERTICAL_CHART_HEIGHT,
        barWidthRatio: Math.min(BAR_THICKNESS_RATIO, MAX_BAR_WIDTH / columnWidth),
      } as const);

  function renderBar({ bar, radius }: BarChartRenderBarProps): ReactNode {
    const bin = bins[bar.dataIndex];
    const height = Math.max(bar.height, MIN_BAR_LENGTH);
    return (
      <Rect
        x={bar.x}
        y={bar.y + bar.height - height}
        width={Math.max(bar.width, MIN_BAR_LENGTH)}
        height={height}
        rx={radius}
        fill={bin?.caseCount ? foreground[bin.color] : border}
      />
    );
  }

  return (
    <View style={isHorizontal ? styles.horizontalChart : styles.verticalChart}>
      <BarChart
        {...layoutProps}
        accessibilityLabel={accessibilityLabel}
        data={bins.map(({ label, caseCount }) => ({ label, caseCount }))}
        xKey="label"
        yKey="caseCount"
        width={width}
        // A large font both widens the count and narrows the plot.
        yDomain={[0, maxCount * (1 + HEADROOM_RATIO * fontScale ** 2)]}
        formatYLabel={String}
        labelStrategy="show"
        showValuesOnTopOfBars
        showHorizontalGridLines={false}
        showXAxisLabels={!isHorizontal}
        showYAxisLabels={isHorizontal}
        renderBar={renderBar}
        theme={{
          background: 'transparent',
          plotBackground: surface,
          mutedText: foreground.neutral,
          typography: {
            fontFamily: FONT_FAMILY.semibold,
            axisLabelSize: LABEL_FONT_SIZE * fontScale,
          },
        }}
      />
    </View>
  );
}

// The library reserves space for the labels of the value axis even when they are hidden.
const styles = StyleSheet.create({
  horizontalChart: { marginTop: -SPACING.sm, marginBottom: -SPACING.xl },
  verticalChart: { marginTop: -SPACING.sm, marginLeft: -SPACING.sm },
});
