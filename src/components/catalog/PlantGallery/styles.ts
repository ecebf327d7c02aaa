import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  gallery: { flex: 1 },
  // The content's rounded corners cover the bottom RADII.lg points of the hero.
  illustration: { flex: 1, marginBottom: RADII.lg },
  page: { height: "100%", justifyContent: "flex-end" },
  statusBarScrim: { position: "absolute", top: 0 },
  caption: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: RADII.lg + SPACING.sm,
  },
  badge: {
    minHeight: 24,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADII.sm,
    backgroundColor: palette.scrim,
  },
  credit: { flexShrink: 1 },
}));
