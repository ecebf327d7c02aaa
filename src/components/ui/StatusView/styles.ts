import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  disc: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.greenTint,
  },
  texts: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
