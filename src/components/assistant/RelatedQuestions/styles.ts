import {
  createStylesHook,
  MIN_TOUCH_TARGET,
  SCREEN_MARGIN,
  SPACING,
} from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  questions: {
    alignItems: "flex-end",
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
  },
  question: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: palette.primaryContainer,
  },
  disabledQuestion: { backgroundColor: palette.surfaceVariant },
  text: { flexShrink: 1 },
}));
