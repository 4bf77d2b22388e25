import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo } from 'react';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { CaseSummary } from '@/domain/case-summary';
import { MIN_CASE_COUNT, calculateStatistics, filterSummaries } from '@/domain/statistics';
import type { CaseFilter } from '@/domain/statistics';

import { Charts } from './Charts';
import { Figures } from './Figures';
import { TargetCard } from './TargetCard';

interface StatisticsReportProps {
  /** Every closed case. */
  summaries: readonly CaseSummary[];
  filter: CaseFilter;
}

/** Memoized, so that a change of focus, as on resuming a case, recalculates nothing. */
export const StatisticsReport = memo(function StatisticsReport({
  summaries,
  filter,
}: StatisticsReportProps): ReactNode {
  const matchingSummaries = filterSummaries(summaries, filter);
  const statistics = calculateStatistics(matchingSummaries);

  if (!statistics) {
    const message =
      summaries.length < MIN_CASE_COUNT
        ? `Statistics need at least ${MIN_CASE_COUNT} saved cases.`
        : `These filters match ${matchingSummaries.length} of your ${summaries.length} cases. Choose a longer date range or another patient type.`;
    return <EmptyState icon={ChartColumn} title="Not enough cases." message={message} />;
  }
  return (
    <>
      <Figures statistics={statistics} />
      <SectionLabel>By first rhythm</SectionLabel>
      <TargetCard statistics={statistics} />
      <SectionLabel>Charts</SectionLabel>
      <Charts summaries={matchingSummaries} dateRange={filter.dateRange} />
    </>
  );
});
