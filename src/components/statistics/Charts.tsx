import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_COLORS } from '@/components/history/outcome-colors';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { CaseSummary } from '@/domain/case-summary';
import type { DateRange } from '@/domain/date-range';
import { formatCount } from '@/domain/formatting';
import {
  countByFirstEpinephrine,
  countByOutcome,
  countByPeriod,
  countByShocks,
} from '@/domain/histograms';
import type { Bin } from '@/domain/histograms';
import { SPACING } from '@/theme';
import type { ColorRole } from '@/theme';

import { HistogramChart } from './HistogramChart';
import type { ColoredBin } from './HistogramChart';

interface ChartsProps {
  summaries: readonly CaseSummary[];
  dateRange: DateRange | null;
}

export function Charts({ summaries, dateRange }: ChartsProps): ReactNode {
  const { period, bins: periodBins } = countByPeriod(summaries, dateRange);
  return (
    <>
      <ChartCard
        title={`Cases by ${period}`}
        subtitle={`Through ${periodBins.at(-1)?.description}`}
        bins={applyColor(periodBins, 'accent')}
      />
      <ChartCard
        title="Outcomes"
        subtitle="Final outcome"
        bins={countByOutcome(summaries).map((bin) => ({
          ...bin,
          color: OUTCOME_COLORS[bin.outcome],
        }))}
      />
      <ChartCard
        title="Shocks per case"
        subtitle="Number of shocks"
        bins={applyColor(countByShocks(summaries), 'accent')}
      />
      <ChartCard
        title="Time to first epinephrine"
        subtitle="Minutes since the arrest began"
        bins={applyColor(countByFirstEpinephrine(summaries), 'epinephrine')}
      />
    </>
  );
}

function applyColor(bins: readonly Bin[], color: ColorRole): ColoredBin[] {
  return bins.map((bin) => ({ ...bin, color }));
}

interface ChartCardProps {
  title: string;
  subtitle: string;
  bins: readonly ColoredBin[];
}

function ChartCard({ title, subtitle, bins }: ChartCardProps): ReactNode {
  const totalCount = bins.reduce((sum, { caseCount }) => sum + caseCount, 0);
  const binTexts = bins.map((bin) => `${bin.description}: ${formatCount(bin.caseCount, 'case')}`);
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="neutral">
          {subtitle} · {formatCount(totalCount, 'case')}
        </AppText>
      </View>
      <HistogramChart bins={bins} accessibilityLabel={[title, ...binTexts].join('. ')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xxs, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
});
