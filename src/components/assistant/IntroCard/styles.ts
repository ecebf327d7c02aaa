import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: palette.heroBackground,
  },
  texts: { flex: 1, gap: SPACING.xs },
  disc: {
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: palette.heroSurface,
  },
}));
