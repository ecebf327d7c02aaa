import { createStylesHook, RADII, SPACING } from "@/theme";

const DOT_SIZE = 6;

export const useStyles = createStylesHook((palette) => ({
  dots: {
    flexDirection: "row",
    gap: 5,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: palette.scrim,
    pointerEvents: "none",
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: palette.onHero,
    opacity: 0.6,
  },
  currentDot: { width: 16, opacity: 1 },
}));
