import { createStylesHook, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  item: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  itemTexts: { flex: 1, justifyContent: "center", gap: 2 },
  totals: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    marginTop: SPACING.xs,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
