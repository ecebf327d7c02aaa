import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: RADII.md,
    backgroundColor: palette.surface,
  },
  wrapped: { flexBasis: "30%", paddingHorizontal: SPACING.xs },
  selected: {
    borderColor: palette.primary,
    backgroundColor: palette.primaryContainer,
  },
}));
