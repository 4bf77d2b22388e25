import type { TapeZone } from '@/domain/weight';

/** Amber and red are reserved for "due" and "overdue". Antiarrhythmics share `pediatric`. */
export type ColorRole =
  'neutral' | 'accent' | 'warning' | 'critical' | 'success' | 'epinephrine' | 'pediatric';

/** `neutral` is muted text. `inverse` is text on a solid foreground color. */
export type ForegroundColor = ColorRole | 'primary' | 'inverse';

export interface Colors {
  background: string;
  surface: string;
  fill: string;
  /** The selected segment, which lies on `fill`. */
  raisedSurface: string;
  border: string;
  backdrop: string;
  cardShadow: string;
  /** Text and icons. Each role reaches a contrast of 4.5 on its tint. */
  foreground: Record<ForegroundColor, string>;
  tint: Record<ColorRole, string>;
  /** A brighter amber for rings and borders, too light for text. */
  warningStroke: string;
}

export const LIGHT_COLORS: Colors = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  fill: '#F4F4F5',
  raisedSurface: '#FFFFFF',
  border: '#E4E4E7',
  backdrop: 'rgba(9, 9, 11, 0.45)',
  cardShadow: '0 2px 8px rgba(9, 9, 11, 0.05)',
  foreground: {
    primary: '#18181B',
    inverse: '#FFFFFF',
    neutral: '#5F5F69',
    accent: '#2150DB',
    warning: '#8A4B00',
    critical: '#D11F3C',
    success: '#067A55',
    epinephrine: '#6D28D9',
    pediatric: '#0E6F85',
  },
  tint: {
    neutral: '#F4F4F5',
    accent: '#EBF0FE',
    warning: '#FEF3DD',
    critical: '#FDE9EC',
    success: '#E4F9F1',
    epinephrine: '#F1EBFE',
    pediatric: '#E2F5F9',
  },
  warningStroke: '#F59F0A',
};

export const DARK_COLORS: Colors = {
  background: '#09090B',
  surface: '#18181B',
  fill: '#27272A',
  raisedSurface: '#46464F',
  border: '#303036',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  foreground: {
    primary: '#FAFAFA',
    inverse: '#09090B',
    neutral: '#A1A1AA',
    accent: '#84A3FF',
    warning: '#FBBF24',
    critical: '#FF6B81',
    success: '#3DDBA5',
    epinephrine: '#BBA0FC',
    pediatric: '#5ED0E8',
  },
  tint: {
    neutral: '#27272A',
    accent: '#17213F',
    warning: '#33260A',
    critical: '#3A1219',
    success: '#0C2B22',
    epinephrine: '#271A45',
    pediatric: '#0E2A31',
  },
  warningStroke: '#FBBF24',
};

/** The logo is the same in both themes. */
export const LOGO_COLORS = { background: '#2150DB', stroke: '#FFFFFF' } as const;

/** The colors printed on a length tape, the same in both themes. */
export const TAPE_COLORS: Record<TapeZone['color'], string> = {
  gray: '#9CA3AF',
  pink: '#F9A8D4',
  red: '#DC2626',
  purple: '#7E22CE',
  yellow: '#FACC15',
  white: '#FFFFFF',
  blue: '#2563EB',
  orange: '#F97316',
  green: '#16A34A',
};
