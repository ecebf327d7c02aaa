import { createStylesHook, RADII, SPACING } from "@/theme";

const BADGE_SIZE = 32;

export const useStyles = createStylesHook((palette) => ({
  ring: {
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
  },
  badge: {
    position: "absolute",
    bottom: -2,
    end: -2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderColor: palette.surface,
    borderRadius: RADII.pill,
    backgroundColor: palette.primary,
  },
}));
