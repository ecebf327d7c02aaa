import { createStylesHook, MIN_TOUCH_TARGET, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  summary: {
    gap: 2,
    paddingTop: SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: palette.heroBackground,
  },
  summaryHeader: {
    flexDirection: "row",
    alignItems: "center",
    marginEnd: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
  summaryCounts: { marginTop: SPACING.sm },
  fill: { flex: 1 },
  productRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: SPACING.md,
  },
  stockButton: {
    minWidth: 64,
    minHeight: MIN_TOUCH_TARGET,
    padding: SPACING.sm,
    borderRadius: RADII.sm,
  },
}));
