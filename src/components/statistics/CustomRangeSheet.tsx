import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { createDateRange, formatDateRange } from '@/domain/date-range';
import type { DateRange } from '@/domain/date-range';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { RangeCalendar } from './RangeCalendar';

interface CustomRangeSheetProps {
  initialRange: DateRange;
  today: string;
  onConfirm: (range: DateRange) => void;
}

/** The first tap selects one day, and the second extends it to a range in either direction. */
export function CustomRangeSheet({
  initialRange,
  today,
  onConfirm,
}: CustomRangeSheetProps): ReactNode {
  const [range, setRange] = useState(initialRange);
  const [isExtending, setExtending] = useState(false);
  useAnnouncement(formatDateRange(range));

  function selectDay(day: string): void {
    setRange(createDateRange(isExtending ? range.firstDay : day, day));
    setExtending(!isExtending);
  }

  return (
    <Sheet title="Custom range" confirmAction={{ label: 'Apply', onPress: () => onConfirm(range) }}>
      <View accessible>
        <AppText variant="heading" color="accent">
          {formatDateRange(range)}
        </AppText>
        <AppText variant="bodySmall" color="neutral">
          {isExtending ? 'Now tap the last day.' : 'Tap a day to start a new range.'}
        </AppText>
      </View>
      <RangeCalendar range={range} today={today} onSelectDay={selectDay} />
    </Sheet>
  );
}
