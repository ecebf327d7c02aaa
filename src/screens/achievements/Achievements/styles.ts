import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  section: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  rowTexts: { flex: 1 },
  streakCard: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: palette.heroBackground,
  },
  flame: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.heroSurface,
  },
  statistics: { flexDirection: "row", gap: 6 },
  statistic: {
    flex: 1,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: palette.heroSurface,
  },
  badgeGrid: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 0,
    paddingHorizontal: SPACING.sm,
  },
  lockedList: { gap: SPACING.lg },
}));
