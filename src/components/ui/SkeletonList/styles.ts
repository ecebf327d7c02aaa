import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: { padding: SPACING.md },
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  block: { borderRadius: RADII.sm, backgroundColor: palette.border },
  thumbnail: { height: "100%", maxHeight: 56, aspectRatio: 1 },
  lines: { gap: SPACING.sm },
  title: { width: "60%", height: 14 },
  subtitle: { width: "35%", height: 10 },
}));
