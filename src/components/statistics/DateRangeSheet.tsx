import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OptionCard, OptionGrid } from '@/components/ui/OptionCard';
import { createSegmentOptions } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import {
  DATE_PRESET_LABELS,
  formatDateRange,
  getPresetRange,
  resolveDateFilter,
} from '@/domain/date-range';
import type { DateFilter } from '@/domain/date-range';
import { useOverlays } from '@/hooks/useOverlays';

import { CustomRangeSheet } from './CustomRangeSheet';

const PRESET_OPTIONS = createSegmentOptions(DATE_PRESET_LABELS);

interface DateRangeSheetProps {
  dateFilter: DateFilter;
  today: string;
  onChange: (dateFilter: DateFilter) => void;
}

export function DateRangeSheet({ dateFilter, today, onChange }: DateRangeSheetProps): ReactNode {
  const { closeSheet, openSheet } = useOverlays();
  const isCustom = typeof dateFilter !== 'string';

  function applyFilter(selectedFilter: DateFilter): void {
    if (closeSheet()) onChange(selectedFilter);
  }

  function describeFilter(filter: DateFilter): string {
    const range = resolveDateFilter(filter, today);
    return range ? formatDateRange(range) : 'Every saved case';
  }

  function openCalendar(): void {
    const range = resolveDateFilter(dateFilter, today) ?? getPresetRange('last_30_days', today);
    openSheet(<CustomRangeSheet initialRange={range} today={today} onConfirm={applyFilter} />);
  }

  return (
    <Sheet title="Date range">
      <View role="radiogroup" aria-label="Range">
        <OptionGrid columnCount={1}>
          {PRESET_OPTIONS.map(({ value, label }) => (
            <OptionCard
              key={value}
              title={label}
              subtitle={describeFilter(value)}
              isSelected={value === dateFilter}
              onPress={() => applyFilter(value)}
            />
          ))}
          <OptionCard
            title="Custom"
            subtitle={isCustom ? describeFilter(dateFilter) : 'Choose the first and last day'}
            isSelected={isCustom}
            onPress={openCalendar}
          />
        </OptionGrid>
      </View>
    </Sheet>
  );
}
