import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    padding: 3,
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
  },
  value: { minWidth: SPACING.xxl, flexGrow: 1 },
}));
