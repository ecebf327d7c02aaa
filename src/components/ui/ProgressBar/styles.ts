import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  track: {
    height: 5,
    flexDirection: "row",
    borderRadius: RADII.pill,
    backgroundColor: palette.surfaceVariant,
  },
  fill: { minWidth: SPACING.sm, borderRadius: RADII.pill },
}));
