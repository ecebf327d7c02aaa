import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: { flexGrow: 1, padding: SPACING.md },
  frame: {
    minHeight: 112,
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: RADII.sm,
    backgroundColor: palette.sageTint,
  },
  layer: { position: "absolute", inset: SPACING.md },
  tips: { flexDirection: "row", gap: SPACING.xs },
  tip: { flex: 1, alignItems: "center", gap: 2 },
}));
