import { Children, use } from 'react';
import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { clampValue } from '@/domain/clamp';
import { createStyleHook } from '@/providers/ThemeProvider';
import { LARGE_TARGET_SIZE, RADIUS, SPACING } from '@/theme';

import { AppText, MaxFontScaleContext } from './AppText';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  /** Shown before the text. */
  leading?: ReactNode;
  /** Shown above the text. */
  illustration?: ReactNode;
  isLarge?: boolean;
  /** Set for a choice that stays selected. Without it the card is a button that acts at once. */
  isSelected?: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  subtitle,
  leading,
  illustration,
  isLarge,
  isSelected,
  onPress,
}: OptionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.card, isLarge && styles.largeCard, isSelected && styles.selectedCard]}
    >
      {leading}
      <View style={styles.text}>
        {illustration}
        <AppText variant={isLarge ? 'title' : 'bodyStrong'}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="neutral">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

/** Lays out equally wide cards, in fewer columns when the system font is large. */
export function OptionGrid({
  columnCount = 2,
  children,
}: {
  columnCount?: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const fontScale = clampValue(
    useWindowDimensions().fontScale,
    1,
    use(MaxFontScaleContext) ?? Infinity,
  );
  const fittingCount = Math.max(1, Math.round(columnCount / fontScale));
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis: `${Math.floor(100 / fittingCount)}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, padding: SPACING.xs },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: LARGE_TARGET_SIZE,
    paddingLeft: SPACING.sm + SPACING.xxs,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  largeCard: {
    gap: SPACING.md,
    minHeight: 72,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm + SPACING.xxs,
    borderRadius: RADIUS.card,
    boxShadow: colors.cardShadow,
  },
  selectedCard: {
    borderColor: colors.foreground.accent,
    backgroundColor: colors.tint.accent,
    boxShadow: `0 0 0 1px ${colors.foreground.accent}`,
  },
  text: { flex: 1 },
}));
