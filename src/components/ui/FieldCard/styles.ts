import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: { gap: SPACING.lg },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  iconTile: {
    padding: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: palette.primaryContainer,
  },
  title: { flex: 1 },
}));
