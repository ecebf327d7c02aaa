import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  texts: { gap: SPACING.xs },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  chain: { flexDirection: "row", alignItems: "center", gap: 1 },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: palette.surfaceVariant,
  },
  result: { backgroundColor: palette.waterContainer },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1 },
}));
