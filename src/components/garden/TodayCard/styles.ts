import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: {
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.lg,
    backgroundColor: palette.heroBackground,
  },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
  weather: { flexDirection: "row", alignItems: "center", gap: 6 },
  weatherText: { flexShrink: 1 },
  week: { flexDirection: "row", gap: SPACING.xs },
  day: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "12%",
    paddingHorizontal: 1,
    paddingVertical: 6,
    borderRadius: RADII.sm,
    backgroundColor: palette.heroSurface,
  },
  equalWidth: { flexBasis: 0 },
  today: { backgroundColor: palette.heroHighlight },
}));
