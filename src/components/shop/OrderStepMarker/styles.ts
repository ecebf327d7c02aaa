import { createStylesHook, RADII } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  marker: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.surfaceVariant,
  },
  reached: { backgroundColor: palette.primary },
  refused: { backgroundColor: palette.error },
  cancelled: { backgroundColor: palette.textSecondary },
}));
