import { createStylesHook, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.xxl,
    backgroundColor: palette.photoBackground,
  },
}));
