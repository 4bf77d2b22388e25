import Calendar from 'lucide-react-native/icons/calendar';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { LoadErrorState, LoadingState } from '@/components/ui/QueryStates';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Segments, createSegmentOptions } from '@/components/ui/Segments';
import {
  DATE_PRESET_LABELS,
  formatDateRange,
  formatIsoDay,
  resolveDateFilter,
} from '@/domain/date-range';
import type { DateFilter } from '@/domain/date-range';
import { PATIENT_TYPE_LABELS } from '@/domain/patient';
import type { PatientFilter } from '@/domain/statistics';
import { useCaseSummaries } from '@/hooks/useCaseSummaries';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/providers/AppProvider';

import { DateRangeSheet } from './DateRangeSheet';
import { StatisticsReport } from './StatisticsReport';

const PATIENT_OPTIONS = createSegmentOptions<PatientFilter>({ all: 'All', ...PATIENT_TYPE_LABELS });

export function StatisticsScreen(): ReactNode {
  const { clock } = useServices();
  const { openSheet } = useOverlays();
  const { status, data: summaries, refetch } = useCaseSummaries();
  const [patientFilter, setPatientFilter] = useState<PatientFilter>('all');
  const [dateFilter, setDateFilter] = useState<DateFilter>('all_time');
  const today = formatIsoDay(clock.getNowMs());
  const filter = useMemo(
    () => ({ patientFilter, dateRange: resolveDateFilter(dateFilter, today) }),
    [dateFilter, patientFilter, today],
  );

  const dateFilterLabel =
    typeof dateFilter === 'string' ? DATE_PRESET_LABELS[dateFilter] : 'Custom';
  const dateFilterButton = (
    <Button
      variant="secondary"
      size="regular"
      icon={Calendar}
      label={dateFilterLabel}
      aria-label={`Date range: ${dateFilterLabel}`}
      onPress={() =>
        openSheet(<DateRangeSheet dateFilter={dateFilter} today={today} onChange={setDateFilter} />)
      }
    />
  );

  return (
    <TabScreen
      header={<ScreenHeader overline="Review" title="Statistics" accessory={dateFilterButton} />}
    >
      <FormScrollView>
        <Segments
          label="Patient type filter"
          options={PATIENT_OPTIONS}
          value={patientFilter}
          onChange={setPatientFilter}
        />
        {filter.dateRange && <SectionLabel>{formatDateRange(filter.dateRange)}</SectionLabel>}
        {status === 'pending' && <LoadingState />}
        {status === 'error' && (
          <LoadErrorState title="Statistics could not be loaded" onRetry={refetch} />
        )}
        {status === 'success' && <StatisticsReport summaries={summaries} filter={filter} />}
      </FormScrollView>
    </TabScreen>
  );
}
