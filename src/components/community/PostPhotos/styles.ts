import { createStylesHook, RADII, SPACING } from "@/theme";

const DOT_SIZE = 6;

export const useStyles = createStylesHook((palette) => ({
  frame: { width: "100%", aspectRatio: 4 / 3 },
  photo: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.surfaceVariant,
  },
  dots: {
    position: "absolute",
    bottom: SPACING.sm,
    alignSelf: "center",
    flexDirection: "row",
    gap: 5,
    padding: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: palette.scrim,
    pointerEvents: "none",
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: palette.onHero,
    opacity: 0.55,
  },
  currentDot: { width: 16, opacity: 1 },
}));
