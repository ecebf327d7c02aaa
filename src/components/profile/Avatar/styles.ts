import { createStylesHook, RADII } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.pill,
    backgroundColor: palette.primaryContainer,
  },
}));
