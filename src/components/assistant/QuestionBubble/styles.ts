import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  question: {
    alignItems: "flex-end",
    gap: SPACING.xs,
    paddingStart: 56,
    paddingEnd: SCREEN_MARGIN,
  },
  bubble: {
    maxWidth: "100%",
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.md,
    borderBottomEndRadius: SPACING.xs,
    backgroundColor: palette.heroBackground,
  },
  choice: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  choiceLabel: { flexShrink: 1 },
  pictureFrame: {
    padding: 3,
    borderRadius: SPACING.sm,
    backgroundColor: palette.surface,
  },
  picture: { width: 30, height: 30 },
}));
