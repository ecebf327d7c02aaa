import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  picture: { flex: 1 },
  photoPosition: {
    position: "absolute",
    end: SCREEN_MARGIN,
    bottom: RADII.lg + SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.scrim,
  },
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    marginTop: -SPACING.sm,
  },
  addRow: { flexDirection: "row", gap: SPACING.md },
  addButton: { flex: 1, paddingHorizontal: SPACING.md },
}));
