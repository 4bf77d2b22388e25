import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  caption?: string | null;
}

/** Returns one option per key of `labels`, in their order. */
export function createSegmentOptions<Value extends string>(
  labels: Record<Value, string>,
): SegmentOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface SegmentsProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  /** A value that no option has selects none. */
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'neutral';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && styles.selectedContent]}>
              <AppText variant="label" color={color}>
                {option.label}
              </AppText>
              {option.caption ? (
                <AppText variant="micro" color={color}>
                  {option.caption}
                </AppText>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.sheet + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  segment: { flexGrow: 1, paddingVertical: 3, paddingHorizontal: SPACING.xxs },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.fill,
  },
  selectedContent: {
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
    boxShadow: colors.cardShadow,
  },
}));
