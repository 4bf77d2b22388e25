import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

export interface DayMarking {
  selected?: boolean;
  startingDay?: boolean;
  endingDay?: boolean;
}

/** The props that react-native-calendars passes to its `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: DayMarking;
  onPress?: (date: DateData) => void;
}

export function CalendarDay({ date, state, marking = {}, onPress }: CalendarDayProps): ReactNode {
  const styles = useStyles();
  if (!date) return null;

  const isEndpoint = marking.startingDay || marking.endingDay;
  const isDisabled = state === 'disabled';
  return (
    <Touchable
      role="checkbox"
      aria-checked={marking.selected ?? false}
      aria-label={format(parseISO(date.dateString), 'EEEE, MMMM d, yyyy')}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.band,
          marking.selected && styles.selectedBand,
          marking.startingDay && styles.bandStart,
          marking.endingDay && styles.bandEnd,
        ]}
      >
        <View
          style={[
            styles.day,
            state === 'today' && styles.today,
            isEndpoint && styles.endpoint,
            isDisabled && styles.disabled,
          ]}
        >
          <AppText variant="bodyStrong" color={isEndpoint ? 'inverse' : 'primary'}>
            {date.day}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ foreground, tint }) => ({
  target: { alignSelf: 'stretch', paddingVertical: SPACING.xxs },
  band: { flexGrow: 1 },
  selectedBand: { backgroundColor: tint.accent },
  bandStart: { borderTopLeftRadius: RADIUS.control, borderBottomLeftRadius: RADIUS.control },
  bandEnd: { borderTopRightRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  today: { borderWidth: 1, borderColor: foreground.accent },
  endpoint: { backgroundColor: foreground.accent },
  disabled: { opacity: 0.3 },
}));
