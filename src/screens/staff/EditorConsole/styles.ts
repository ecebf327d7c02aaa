import { createStylesHook, RADII, SPACING } from "@/theme";

export const TIP_PICTURE_SIZE = 56;

export const useStyles = createStylesHook((palette) => ({
  tip: { flexDirection: "row", padding: SPACING.md },
  tipTexts: { flex: 1, gap: SPACING.sm },
  tipIcon: {
    width: TIP_PICTURE_SIZE,
    height: TIP_PICTURE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.sm,
    backgroundColor: palette.warningContainer,
  },
}));
