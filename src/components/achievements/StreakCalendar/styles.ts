import { createStylesHook, RADII, SPACING } from "@/theme";

const DAY_SIZE = 32;
const BAND_PADDING = 3;
const BAND_RADIUS = DAY_SIZE / 2 + BAND_PADDING;

export const useStyles = createStylesHook((palette) => ({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  header: { flexDirection: "row", alignItems: "center" },
  week: { flexDirection: "row" },
  column: { flex: 1 },
  cell: { flex: 1, alignItems: "center", paddingVertical: BAND_PADDING },
  bandStart: {
    borderTopStartRadius: BAND_RADIUS,
    borderBottomStartRadius: BAND_RADIUS,
  },
  bandEnd: {
    borderTopEndRadius: BAND_RADIUS,
    borderBottomEndRadius: BAND_RADIUS,
  },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  today: { borderWidth: 2, borderColor: palette.primary },
  care: { backgroundColor: palette.primary },
  rest: { backgroundColor: palette.primaryContainer },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.lg,
    padding: SPACING.sm,
  },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: RADII.pill },
}));
