import { createStylesHook, MIN_TOUCH_TARGET, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: palette.surface,
  },
  label: { flexShrink: 1 },
}));
