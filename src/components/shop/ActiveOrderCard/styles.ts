import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: { gap: 0, padding: 0 },
  order: { gap: 10, padding: 14 },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.xs,
  },
  steps: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  connector: {
    height: 3,
    flex: 1,
    borderRadius: RADII.pill,
    backgroundColor: palette.border,
  },
  reachedConnector: { backgroundColor: palette.primary },
  allOrdersButton: { marginTop: -SPACING.sm },
}));
