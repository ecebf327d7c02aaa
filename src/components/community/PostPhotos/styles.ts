import { createStylesHook, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  frame: { width: "100%", aspectRatio: 4 / 3 },
  photo: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.surfaceVariant,
  },
  dots: {
    position: "absolute",
    bottom: SPACING.sm,
    alignSelf: "center",
  },
}));
