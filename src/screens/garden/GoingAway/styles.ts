import { createStylesHook, RADII, SPACING } from "@/theme";

const DATE_TILE_WIDTH = 52;

export const useStyles = createStylesHook((palette) => ({
  intro: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: palette.waterContainer,
  },
  introText: { flex: 1 },
  plan: { gap: SPACING.sm },
  day: { flexDirection: "row", alignItems: "flex-start", padding: SPACING.md },
  dateTile: {
    minWidth: DATE_TILE_WIDTH,
    padding: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: palette.waterContainer,
  },
  dayDetails: { flex: 1, gap: SPACING.sm },
  pictures: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
}));
