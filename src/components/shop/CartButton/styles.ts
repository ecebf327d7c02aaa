import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  badge: {
    position: "absolute",
    top: -SPACING.xs,
    end: -SPACING.xs,
    minWidth: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.primary,
    pointerEvents: "none",
  },
}));
