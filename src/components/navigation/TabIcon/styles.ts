import { createStylesHook, RADII } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  pill: {
    width: 54,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  focused: { backgroundColor: palette.primaryContainer },
}));
