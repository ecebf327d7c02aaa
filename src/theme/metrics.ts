export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const SCREEN_MARGIN = SPACING.lg;

export const RADII = { sm: 12, md: 18, lg: 24, pill: 999 };

export const MIN_TOUCH_TARGET = 44;

export const CARD_SHADOW = "0 2px 10px rgba(23, 40, 31, 0.06)";

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 62;
