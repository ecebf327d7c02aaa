import { createStylesHook, MIN_TOUCH_TARGET, RADII, SPACING } from "@/theme";

const SHUTTER_SIZE = 76;
const SENSOR_ASPECT_RATIO = 3 / 4;

export const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  preview: {
    width: "100%",
    maxHeight: "100%",
    aspectRatio: SENSOR_ASPECT_RATIO,
    alignSelf: "center",
    overflow: "hidden",
  },
  flashButton: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: palette.onHero,
    borderRadius: RADII.pill,
  },
  shutterCenter: {
    flex: 1,
    borderRadius: RADII.pill,
    backgroundColor: palette.onHero,
  },
  disabled: { opacity: 0.45 },
  reviewActions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  reviewAction: { flexGrow: 1 },
}));
