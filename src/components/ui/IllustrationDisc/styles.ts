import { createStylesHook, RADII } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  disc: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.greenTint,
  },
}));
