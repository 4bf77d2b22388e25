import { createContext, use } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';

import { useColors } from '@/providers/ThemeProvider';
import { TEXT_STYLES } from '@/theme';
import type { ForegroundColor, TextVariant } from '@/theme';

/** Limits the system font scale inside a layout that cannot scroll. There is no limit by default. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  /** Keeps the text on one line, and shrinks it rather than truncate it. */
  shrinksToFit?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primary',
  shrinksToFit = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { foreground } = useColors();
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      adjustsFontSizeToFit={shrinksToFit}
      numberOfLines={shrinksToFit ? 1 : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: foreground[color] },
        isCentered && styles.centered,
        style,
        shrinksToFit && styles.fitted,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // iOS does not scale a fixed line height. If layout rounding makes the frame a fraction lower
  // than it, no font size fits, and the text drops to the 4-point minimum.
  fitted: { lineHeight: undefined, includeFontPadding: false },
});
