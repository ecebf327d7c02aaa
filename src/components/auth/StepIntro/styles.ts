import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  intro: { gap: SPACING.sm },
  centered: { flexGrow: 1, justifyContent: "center" },
  message: { maxWidth: 320, alignSelf: "center" },
  disc: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: palette.greenTint,
  },
}));
