import { createStylesHook, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.photoBackground },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: SPACING.sm,
  },
  title: { flex: 1 },
  content: { flex: 1, justifyContent: "center" },
  footer: {
    minHeight: 128,
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
}));
