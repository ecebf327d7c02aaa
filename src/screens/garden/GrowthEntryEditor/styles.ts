import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  emptyPhoto: {
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: palette.outline,
    borderRadius: RADII.md,
    backgroundColor: palette.surface,
  },
  changeLabel: { position: "absolute", bottom: SPACING.sm, end: SPACING.sm },
}));
