import { createStylesHook, RADII } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.sm,
    backgroundColor: palette.surfaceVariant,
  },
}));
