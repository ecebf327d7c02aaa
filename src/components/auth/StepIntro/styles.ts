import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  intro: { gap: SPACING.sm },
  disc: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: palette.greenTint,
  },
}));
