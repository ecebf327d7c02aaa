import { createStylesHook, MIN_TOUCH_TARGET, RADII, SPACING } from "@/theme";

/** Three fit in one row of a card at 320 points. */
export const PHOTO_TILE_SIZE = 80;

export const useStyles = createStylesHook((palette) => ({
  previewPicture: { width: 72, height: 72, borderRadius: RADII.sm },
  linkedPlant: {
    borderRadius: RADII.md,
    backgroundColor: palette.surfaceVariant,
  },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  addTile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: palette.primaryContainer,
  },
  removeButton: {
    position: "absolute",
    end: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "flex-end",
    padding: SPACING.xs,
  },
  removeDisc: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.scrim,
  },
}));
