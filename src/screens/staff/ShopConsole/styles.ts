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
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    paddingEnd: SPACING.md,
  },
  productLabel: { flexGrow: 1, flexShrink: 1 },
  stockButton: {
    minWidth: 76,
    marginVertical: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    padding: SPACING.sm,
    borderRadius: RADII.sm,
  },
}));
