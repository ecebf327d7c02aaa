import { createStylesHook, RADII, SPACING } from "@/theme";

export const THUMBNAIL_SIZE = 56;

export const useStyles = createStylesHook((palette) => ({
  timeline: { gap: 6 },
  entry: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  iconTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.sm,
    backgroundColor: palette.primaryContainer,
  },
  details: {
    minHeight: THUMBNAIL_SIZE,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
}));
