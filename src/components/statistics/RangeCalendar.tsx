import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { AppText, MaxFontScaleContext } from '@/components/ui/AppText';
import { formatIsoDay } from '@/domain/date-range';
import type { DateRange } from '@/domain/date-range';
import { FIXED_AREA_MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '@/theme';

import { CalendarDay } from './CalendarDay';
import type { DayMarking } from './CalendarDay';
import { MonthNavigation } from './MonthNavigation';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const WEEKDAY_ROW_HEIGHT = 24;
const MAX_WEEK_COUNT = 6;
// The library reads its theme only on mount, so colors are set in the components passed to it.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface RangeCalendarProps {
  range: DateRange;
  /** The last day that can be selected. */
  today: string;
  onSelectDay: (day: string) => void;
}

export function RangeCalendar({ range, today, onSelectDay }: RangeCalendarProps): ReactNode {
  const [month, setMonth] = useState(startOfMonth(parseISO(range.lastDay)));
  return (
    <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
      <MonthNavigation month={month} maxMonth={startOfMonth(parseISO(today))} onChange={setMonth} />
      <Calendar
        initialDate={formatIsoDay(month)}
        maxDate={today}
        markedDates={getDayMarkings(month, range)}
        hideExtraDays
        customHeader={WeekdayRow}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onSelectDay(dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </MaxFontScaleContext>
  );
}

function getDayMarkings(month: Date, { firstDay, lastDay }: DateRange): Record<string, DayMarking> {
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(formatIsoDay);
  return Object.fromEntries(
    days.map((day) => [
      day,
      {
        selected: day >= firstDay && day <= lastDay,
        startingDay: day === firstDay,
        endingDay: day === lastDay,
      },
    ]),
  );
}

function WeekdayRow(): ReactNode {
  return (
    <View aria-hidden style={styles.weekdayRow}>
      {WEEKDAY_NAMES.map((name) => (
        <AppText key={name} variant="overline" color="neutral" isCentered style={styles.weekday}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {
    // A constant height keeps the navigation buttons from moving between months.
    height: WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * MIN_TARGET_SIZE,
    // Seven targets fit a 360-point screen only by extending into the sheet's padding.
    marginHorizontal: -SPACING.xs,
    paddingLeft: 0,
    paddingRight: 0,
  },
  weekdayRow: { flexDirection: 'row', alignItems: 'center', height: WEEKDAY_ROW_HEIGHT },
  weekday: { flex: 1 },
});
