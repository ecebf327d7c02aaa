import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: { paddingBottom: SPACING.sm },
  strip: { flexDirection: "row", gap: 2 },
  month: { flex: 1, gap: SPACING.xs },
  bar: {
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    backgroundColor: palette.surfaceVariant,
  },
  sowingBar: { backgroundColor: palette.primary },
  currentLabel: { borderRadius: RADII.pill, backgroundColor: palette.text },
  climateRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  climate: { flex: 1 },
  changeButton: { marginEnd: -SPACING.md },
}));
