import { createStylesHook, MIN_TOUCH_TARGET, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  questions: { marginBottom: -SPACING.md },
  question: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  questionText: { flex: 1 },
}));
