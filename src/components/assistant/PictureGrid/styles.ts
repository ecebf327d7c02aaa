import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { width: "33.3%", padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: 10,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: RADII.md,
    backgroundColor: palette.surface,
  },
  selected: {
    borderColor: palette.primary,
    backgroundColor: palette.primaryContainer,
  },
  picture: { width: 72, height: 72 },
  checkMark: { position: "absolute", top: 6, end: 6 },
}));
