import { createStylesHook, MIN_TOUCH_TARGET, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  pill: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: palette.warningContainer,
  },
}));
