import { CARD_SHADOW, createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: {
    borderRadius: RADII.md,
    backgroundColor: palette.surface,
    boxShadow: CARD_SHADOW,
  },
  padded: { gap: SPACING.md, padding: SPACING.lg },
  list: { paddingVertical: SPACING.xs },
}));
