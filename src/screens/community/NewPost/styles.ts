import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  fields: { gap: 20 },
  // An edit made during the upload would not be published.
  lockedFields: { opacity: 0.6, pointerEvents: "none" },
  sources: { flexDirection: "row", gap: SPACING.md },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  gridCell: { width: "33.3%", gap: SPACING.xs, padding: SPACING.xs },
  strip: { flexDirection: "row", margin: -SPACING.xs },
  // A full strip has three photos and the two sources.
  stripCell: { width: "20%", padding: SPACING.xs },
  unselectedCell: { opacity: 0.6 },
  selectionRing: {
    position: "absolute",
    inset: 0,
    borderWidth: 2.5,
    borderColor: palette.primary,
    borderRadius: RADII.sm,
  },
  sourceTile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: palette.outline,
    borderRadius: RADII.sm,
  },
  removeButton: { position: "absolute", top: SPACING.sm, end: SPACING.sm },
  coverControl: {
    position: "absolute",
    bottom: SPACING.sm,
    start: SPACING.sm,
    maxWidth: "90%",
  },
  progress: { gap: SPACING.xs, paddingBottom: SPACING.xs },
}));
