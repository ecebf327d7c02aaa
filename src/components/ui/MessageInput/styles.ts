import { createStylesHook, MIN_TOUCH_TARGET, SPACING } from "@/theme";

/** Six lines. A longer text scrolls. */
const MAX_INPUT_HEIGHT = 124;

export const useStyles = createStylesHook((palette) => ({
  box: {
    alignItems: "flex-end",
    gap: 0,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: 28,
  },
  disabledBox: { backgroundColor: palette.surfaceVariant },
  buttons: { minWidth: SPACING.sm, flexDirection: "row" },
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    alignSelf: "center",
    alignContent: "center",
    marginVertical: 2,
    paddingHorizontal: SPACING.xs,
  },
  progress: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  footnote: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  error: { flex: 1 },
}));
