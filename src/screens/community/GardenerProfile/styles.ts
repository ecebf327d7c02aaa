import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  identity: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  counters: { flexDirection: "row", gap: SPACING.sm },
  counter: {
    flex: 1,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: palette.surfaceVariant,
  },
}));
