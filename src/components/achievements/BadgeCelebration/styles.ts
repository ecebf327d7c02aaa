import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.lg,
  },
  card: {
    width: "100%",
    maxWidth: 340,
    overflow: "hidden",
    borderRadius: RADII.lg,
    backgroundColor: palette.surface,
  },
  stage: {
    height: 200,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.heroBackground,
  },
  halo: {
    position: "absolute",
    width: 164,
    height: 164,
    borderRadius: RADII.pill,
    backgroundColor: palette.heroSurface,
  },
  particle: { position: "absolute" },
  body: { gap: SPACING.md, padding: SPACING.lg },
  praise: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: palette.warningContainer,
  },
  praiseText: { flex: 1 },
}));
