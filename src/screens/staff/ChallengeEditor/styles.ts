import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  covers: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cover: {
    flexGrow: 1,
    flexBasis: "21%",
    alignItems: "center",
    paddingVertical: SPACING.xs,
    borderWidth: 2.5,
    borderColor: "transparent",
    borderRadius: RADII.md,
  },
  selected: { borderColor: palette.primary },
}));
