import { createStylesHook, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: palette.background,
  },
}));
