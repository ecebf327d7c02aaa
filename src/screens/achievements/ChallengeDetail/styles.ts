import { createStylesHook, RADII, SPACING } from "@/theme";

const STEP_ICON_SIZE = 36;

export const useStyles = createStylesHook((palette) => ({
  steps: { flexDirection: "row" },
  stepTrack: {
    position: "absolute",
    start: "17%",
    end: "17%",
    height: STEP_ICON_SIZE,
    justifyContent: "center",
  },
  step: { flex: 1, alignItems: "center", gap: SPACING.xs },
  stepIcon: {
    width: STEP_ICON_SIZE,
    height: STEP_ICON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.surfaceVariant,
  },
  doneStepIcon: { backgroundColor: palette.primary },
}));
