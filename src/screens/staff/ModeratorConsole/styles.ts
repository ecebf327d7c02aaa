import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
  },
  author: { flexGrow: 1, flexBasis: 160, flexDirection: "row" },
  fill: { flex: 1 },
  reasons: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: SPACING.md,
    borderTopStartRadius: RADII.md,
    borderTopEndRadius: RADII.md,
    backgroundColor: palette.warningContainer,
  },
  flag: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
  },
  body: { gap: SPACING.md, padding: SPACING.md },
  question: {
    padding: SPACING.md,
    borderRadius: RADII.sm,
    backgroundColor: palette.surfaceVariant,
  },
  photo: { flex: 1, maxWidth: 140 },
}));
