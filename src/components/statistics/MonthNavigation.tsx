import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/theme';

/** Each date is the start of a month. */
interface MonthNavigationProps {
  month: Date;
  maxMonth: Date;
  onChange: (month: Date) => void;
}

export function MonthNavigation({ month, maxMonth, onChange }: MonthNavigationProps): ReactNode {
  const isAtMaximum = month >= maxMonth;

  function shiftMonth(monthCount: number): void {
    onChange(min([addMonths(month, monthCount), maxMonth]));
  }

  return (
    <View style={styles.row}>
      <IconButton icon={ChevronsLeft} label="Previous year" onPress={() => shiftMonth(-12)} />
      <IconButton icon={ChevronLeft} label="Previous month" onPress={() => shiftMonth(-1)} />
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {format(month, 'MMM yyyy')}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label="Next month"
        disabled={isAtMaximum}
        onPress={() => shiftMonth(1)}
      />
      <IconButton
        icon={ChevronsRight}
        label="Next year"
        disabled={isAtMaximum}
        onPress={() => shiftMonth(12)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
