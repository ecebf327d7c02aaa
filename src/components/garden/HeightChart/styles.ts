import { createStylesHook, RADII, SPACING } from "@/theme";

export const PLOT_HEIGHT = 136;
export const TICK_LABEL_HEIGHT = 22;
export const TOOLTIP_HEIGHT = 28;
const HEIGHT_AXIS_WIDTH = 34;

export const useStyles = createStylesHook((palette) => ({
  body: { height: PLOT_HEIGHT, flexDirection: "row" },
  heightAxis: { width: HEIGHT_AXIS_WIDTH },
  tickLabel: { position: "absolute", start: 0, lineHeight: TICK_LABEL_HEIGHT },
  // Makes the plot the target of every touch, and so the origin of `locationX`.
  plot: { flex: 1, pointerEvents: "box-only" },
  dateAxis: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginStart: HEIGHT_AXIS_WIDTH,
  },
  singleDateAxis: { justifyContent: "center" },
  tooltipRow: { position: "absolute", width: "100%", flexDirection: "row" },
  tooltip: {
    height: TOOLTIP_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: palette.toastBackground,
  },
}));
