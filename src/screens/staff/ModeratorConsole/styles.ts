import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
  card: { gap: 0, padding: 0 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  body: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
  question: {
    padding: SPACING.md,
    borderRadius: RADII.sm,
    backgroundColor: palette.surfaceVariant,
  },
  reasons: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  actions: { flexDirection: "row", gap: SPACING.sm },
  action: { flex: 1 },
}));
