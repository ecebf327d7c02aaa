import { createStylesHook, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  content: {
    flexGrow: 1,
    gap: 20,
    padding: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: palette.background,
  },
}));
