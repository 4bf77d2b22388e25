import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

function createTextStyle(
  weight: keyof typeof FONT_FAMILY,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily: FONT_FAMILY[weight], fontSize, lineHeight, letterSpacing };
}

/** Tabular digits keep a ticking time from shifting. */
function createDigitStyle(fontSize: number, lineHeight: number): TextStyle {
  const style = createTextStyle('bold', fontSize, lineHeight, -0.035 * fontSize);
  return { ...style, fontVariant: ['tabular-nums'] };
}

export const TEXT_STYLES = {
  digitsHuge: createDigitStyle(52, 60),
  digitsLarge: createDigitStyle(40, 46),
  digitsMedium: createDigitStyle(32, 36),
  digits: createDigitStyle(28, 32),
  digitsSmall: createDigitStyle(22, 28),
  screenTitle: createTextStyle('bold', 26, 32, -0.6),
  title: createTextStyle('bold', 20, 26, -0.4),
  heading: createTextStyle('bold', 16, 20, -0.2),
  headingSmall: createTextStyle('bold', 14, 18, -0.3),
  button: createTextStyle('semibold', 17, 22, -0.2),
  body: createTextStyle('regular', 16, 24),
  bodyStrong: createTextStyle('semibold', 15, 20, -0.1),
  bodySmall: createTextStyle('regular', 14, 20),
  label: createTextStyle('semibold', 13, 16, -0.1),
  caption: createTextStyle('regular', 12, 16),
  captionStrong: createTextStyle('semibold', 12, 16),
  micro: createTextStyle('semibold', 11, 13, -0.1),
  overline: { ...createTextStyle('semibold', 11, 14, 0.6), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
