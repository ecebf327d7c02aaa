import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.md,
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: RADII.md,
    backgroundColor: palette.surface,
  },
  selected: {
    borderColor: palette.primary,
    backgroundColor: palette.primaryContainer,
  },
}));
