import {
  createStylesHook,
  MIN_TOUCH_TARGET,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SCREEN_MARGIN,
    padding: SPACING.xs,
    paddingStart: SPACING.lg,
    borderRadius: RADII.md,
    backgroundColor: palette.toastBackground,
  },
  message: { flex: 1, padding: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
  },
}));
