import { createStylesHook, MIN_TOUCH_TARGET, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: 280,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
  label: { flexShrink: 1 },
}));
