import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { describeCasePlot, describeRoscInterval } from '@/domain/case-plot';
import type { CasePlot } from '@/domain/case-plot';
import { createStyleHook } from '@/providers/ThemeProvider';
import { FIXED_AREA_MAX_FONT_SCALE, ICON_SIZE, SPACING } from '@/theme';

import { PLOT_ROW_HEIGHT, PlotArea } from './PlotArea';

/** Rhythm checks, shocks and drugs over time. Renders nothing for a case that has none of them. */
export function StripPlot({ plot }: { plot: CasePlot }): ReactNode {
  const styles = useStyles();
  if (plot.series.every(({ timesSec }) => timesSec.length === 0)) return null;

  const rowLabels = [...plot.series.map(({ label }) => label), 'Minutes'];
  return (
    <Card accessible role="img" aria-label={describeCasePlot(plot)} style={styles.card}>
      <View style={styles.chart}>
        <View>
          {rowLabels.map((label) => (
            <View key={label} style={styles.rowLabel}>
              <AppText
                variant="caption"
                color="neutral"
                maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
              >
                {label}
              </AppText>
            </View>
          ))}
        </View>
        <PlotArea plot={plot} />
      </View>
      {plot.roscIntervals.map((interval, index) => (
        <View key={index} style={styles.legend}>
          <View style={styles.swatch} />
          <AppText variant="captionStrong" style={styles.legendText}>
            {describeRoscInterval(interval)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ foreground, tint }) => ({
  card: { gap: SPACING.xs, padding: SPACING.md, paddingRight: SPACING.sm },
  chart: { flexDirection: 'row', gap: SPACING.xs },
  rowLabel: { height: PLOT_ROW_HEIGHT, justifyContent: 'center' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: {
    width: ICON_SIZE.small,
    height: ICON_SIZE.small,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderLeftColor: foreground.success,
    borderRightColor: foreground.critical,
    backgroundColor: tint.success,
  },
  legendText: { flex: 1 },
}));
