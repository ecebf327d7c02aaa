import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  scene: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
    paddingTop: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: palette.greenTint,
  },
  sky: { flex: 1, alignSelf: "stretch" },
  sun: { position: "absolute", top: "50%", end: "10%", marginTop: -48 },
  cloud: { position: "absolute", top: "50%", start: "12%", marginTop: -24 },
  bubble: {
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: palette.surfaceRaised,
  },
  bubbleTail: {
    width: 12,
    height: 12,
    marginTop: -7,
    borderRadius: 2,
    backgroundColor: palette.surfaceRaised,
    transform: [{ rotate: "45deg" }],
  },
  plants: { flexDirection: "row", alignItems: "flex-end", paddingBottom: "3%" },
  floor: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    aspectRatio: 8,
    backgroundColor: palette.sandTint,
  },
}));
