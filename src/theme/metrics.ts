export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { chip: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const ICON_SIZE = { small: 16, regular: 20, tab: 24, large: 28, hero: 44 } as const;

/** Larger than the platforms' 44 points, for gloved hands. */
export const MIN_TARGET_SIZE = 48;
export const LARGE_TARGET_SIZE = 56;

/** The readable width on a tablet. */
export const MAX_CONTENT_WIDTH = 560;

export const MOTION = {
  durationMs: 180,
  pressScale: 0.97,
  pressSpring: { damping: 18, stiffness: 320, mass: 0.6 },
} as const;

/** Headers, footers and tab bars do not scroll, so they must leave room for the body that does. */
export const FIXED_AREA_MAX_FONT_SCALE = 1.3;
