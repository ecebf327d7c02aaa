import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: { borderRadius: RADII.lg, backgroundColor: palette.heroBackground },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  name: { flex: 1 },
  figure: {
    flex: 1,
    alignSelf: "stretch",
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: palette.heroSurface,
  },
}));
