import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  steps: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  connector: {
    height: 3,
    flex: 1,
    borderRadius: RADII.pill,
    backgroundColor: palette.border,
  },
  reachedConnector: { backgroundColor: palette.primary },
}));
