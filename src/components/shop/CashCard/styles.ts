import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: {
    gap: 2,
    padding: 20,
    borderRadius: RADII.lg,
    backgroundColor: palette.heroBackground,
  },
  labelRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
}));
