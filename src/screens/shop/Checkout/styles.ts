import { createStylesHook, RADII, SPACING } from "@/theme";

const PICTURE_SIZE = 56;

export const useStyles = createStylesHook((palette) => ({
  summary: { gap: 0, padding: 0 },
  summaryBody: { gap: SPACING.xs, padding: SPACING.lg },
  pictures: { flexDirection: "row", gap: SPACING.sm, marginBottom: SPACING.sm },
  overflowTile: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    justifyContent: "center",
    borderRadius: RADII.sm,
    backgroundColor: palette.surfaceVariant,
  },
  payment: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomLeftRadius: RADII.md,
    borderBottomRightRadius: RADII.md,
    backgroundColor: palette.heroBackground,
  },
  paymentTexts: { flex: 1 },
  submitRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  submitButton: { maxWidth: "100%", flexGrow: 1 },
}));
