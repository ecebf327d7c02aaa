import {
  CARD_SHADOW,
  createStylesHook,
  MIN_TOUCH_TARGET,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    paddingStart: SCREEN_MARGIN,
  },
  bubble: {
    flex: 1,
    gap: SPACING.md,
    paddingVertical: 14,
    paddingHorizontal: SCREEN_MARGIN,
    borderRadius: RADII.md,
    borderBottomStartRadius: SPACING.xs,
    backgroundColor: palette.surface,
    boxShadow: CARD_SHADOW,
  },
  action: { width: MIN_TOUCH_TARGET },
}));
