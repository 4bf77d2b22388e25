import { clampValue } from '@/domain/clamp';

import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, SPACING } from './metrics';

/** Sizes on the live screen. They depend on the phone and never on the case, so nothing moves. */
export interface LiveLayout {
  isCompact: boolean;
  /** The largest system font scale at which every label still fits. */
  maxFontScale: number;
  margin: number;
  gap: number;
  topBarHeight: number;
  ringSize: number;
  epinephrineRowHeight: number;
  treatmentRowHeight: number;
  protocolNoteHeight: number;
  logButtonWidth: number;
  quickButtonHeight: number;
  timelineRowHeight: number;
}

const SMALLEST_WIDTH = 360;
const WIDE_MARGIN_FROM_WIDTH = 390;
const COMPACT_BELOW_HEIGHT = 700;
/** Reached by a 640-point screen with Android's three-button navigation bar. */
const MINIMAL_BELOW_HEIGHT = 584;
const MAX_FONT_SCALE = 1.3;
/** The height that the rows take at a font scale of 1, which grows with that scale. */
const SCALED_ROWS_HEIGHT = 320;
const ROW_HEIGHTS = {
  minimal: { epinephrine: 74, treatment: 56, protocolNote: 16, quickButton: 53 },
  compact: { epinephrine: 82, treatment: 58, protocolNote: 20, quickButton: 56 },
  regular: { epinephrine: 86, treatment: 60, protocolNote: 24, quickButton: 60 },
};
const TOP_BAR_HEIGHT = 53;
const LOG_BUTTON_WIDTH = 110;
const RING_SIZE = { compact: 136, min: 156, max: 220 };
/** The controls beside the ring need this width. */
const CONTROL_COLUMN_WIDTH = 180;

export function getLiveLayout(
  windowWidth: number,
  safeHeight: number,
  fontScale: number,
): LiveLayout {
  const width = Math.min(windowWidth, MAX_CONTENT_WIDTH);
  const spareHeight = safeHeight - COMPACT_BELOW_HEIGHT;
  const isCompact = spareHeight < 0;
  const isMinimal = safeHeight < MINIMAL_BELOW_HEIGHT;
  const heights = isCompact ? ROW_HEIGHTS[isMinimal ? 'minimal' : 'compact'] : ROW_HEIGHTS.regular;
  const margin = width < WIDE_MARGIN_FROM_WIDTH ? SPACING.md : SPACING.lg;
  const fittingScale = Math.min(width / SMALLEST_WIDTH, 1 + spareHeight / SCALED_ROWS_HEIGHT);
  const maxFontScale = clampValue(fittingScale, 1, MAX_FONT_SCALE);
  const scale = clampValue(fontScale, 1, maxFontScale);
  const fittingRingSize = Math.min(
    width - 2 * margin - CONTROL_COLUMN_WIDTH * scale,
    RING_SIZE.min + spareHeight - SCALED_ROWS_HEIGHT * (scale - 1),
  );

  return {
    isCompact,
    maxFontScale,
    margin,
    gap: isCompact ? SPACING.xs : SPACING.sm,
    topBarHeight: Math.ceil(TOP_BAR_HEIGHT * scale),
    ringSize: isCompact
      ? RING_SIZE.compact
      : clampValue(fittingRingSize, RING_SIZE.min, RING_SIZE.max),
    epinephrineRowHeight: heights.epinephrine * scale,
    treatmentRowHeight: heights.treatment * scale,
    protocolNoteHeight: heights.protocolNote * scale,
    logButtonWidth: LOG_BUTTON_WIDTH * clampValue(width / SMALLEST_WIDTH, 1, MAX_FONT_SCALE),
    quickButtonHeight: heights.quickButton * scale,
    timelineRowHeight: Math.ceil((MIN_TARGET_SIZE + 1) * scale),
  };
}
