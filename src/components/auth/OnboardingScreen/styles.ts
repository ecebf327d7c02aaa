import {
  createStylesHook,
  MIN_TOUCH_TARGET,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  headerStart: {
    minHeight: MIN_TOUCH_TARGET,
    flex: 1,
    alignItems: "flex-start",
  },
  headerEnd: { flex: 1, alignItems: "flex-end" },
  headerAction: { marginHorizontal: -14 },
  indicator: { flexDirection: "row", gap: SPACING.xs },
  segment: {
    width: 18,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: palette.border,
  },
  reachedSegment: { backgroundColor: palette.primary },
}));
