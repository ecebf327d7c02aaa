import { createStylesHook, MIN_TOUCH_TARGET, SPACING } from "@/theme";

const TRACK_RADIUS = 14;

export const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: "row",
    borderRadius: TRACK_RADIUS,
    backgroundColor: palette.surfaceVariant,
  },
  segment: {
    minHeight: MIN_TOUCH_TARGET,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderWidth: 3,
    borderColor: palette.surfaceVariant,
    borderRadius: TRACK_RADIUS,
  },
  selected: { backgroundColor: palette.surfaceRaised },
}));
