import { createStylesHook, RADII } from "@/theme";

export const STEP_MARKER_SIZE = 32;

export const useStyles = createStylesHook((palette) => ({
  marker: {
    width: STEP_MARKER_SIZE,
    height: STEP_MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.surfaceVariant,
  },
  reached: { backgroundColor: palette.primary },
  refused: { backgroundColor: palette.error },
  cancelled: { backgroundColor: palette.textSecondary },
}));
