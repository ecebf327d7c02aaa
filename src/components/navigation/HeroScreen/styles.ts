import { TOAST_CLEARANCE } from "@/components/ui";
import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  bar: {
    position: "absolute",
    top: 0,
    width: "100%",
    zIndex: 1,
    pointerEvents: "box-none",
  },
  // A tap on the bar must not reach a control that is hidden under it.
  opaqueBar: { pointerEvents: "auto" },
  barTitle: { pointerEvents: "none" },
  barBackground: { backgroundColor: palette.background, pointerEvents: "none" },
  content: {
    gap: SPACING.md,
    marginTop: -RADII.lg,
    padding: SCREEN_MARGIN,
    paddingBottom: TOAST_CLEARANCE,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: palette.background,
  },
}));
