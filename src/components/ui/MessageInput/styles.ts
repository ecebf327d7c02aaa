import { createStylesHook, MIN_TOUCH_TARGET, SPACING } from "@/theme";

import { INPUT_LINE_HEIGHT } from "../inputBoxStyles";

/** A longer text scrolls. */
const MAX_VISIBLE_LINES = 5;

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
    maxHeight: MAX_VISIBLE_LINES * INPUT_LINE_HEIGHT,
    lineHeight: INPUT_LINE_HEIGHT,
    alignSelf: "center",
    alignContent: "center",
    marginVertical: 2,
    paddingHorizontal: SPACING.sm,
  },
  progress: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  footnote: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  error: { flex: 1 },
}));
