import { CARD_SHADOW, createStylesHook, RADII, SPACING } from "@/theme";

export const COVER_PLANT_SIZE = 88;
/** How far the avatar reaches into the cover. */
const AVATAR_OVERLAP = 64;

export const useStyles = createStylesHook((palette) => ({
  card: {
    borderRadius: RADII.lg,
    backgroundColor: palette.surface,
    boxShadow: CARD_SHADOW,
  },
  cover: {
    flexDirection: "row",
    justifyContent: "flex-end",
    paddingTop: SPACING.md,
    paddingEnd: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: palette.greenTint,
  },
  shelf: {
    position: "absolute",
    start: 0,
    end: 0,
    bottom: 0,
    height: 20,
    backgroundColor: palette.sandTint,
  },
  // The negative margin trims an illustration's transparent edges.
  coverPlant: {
    width: COVER_PLANT_SIZE,
    height: COVER_PLANT_SIZE,
    marginHorizontal: -14,
  },
  body: { gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
  avatar: { alignSelf: "flex-start", marginTop: -AVATAR_OVERLAP },
  identity: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  names: { flex: 1, paddingStart: SPACING.xs },
  statistics: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  statistic: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
  },
  statisticValue: {
    // The tiles are equally wide until large text makes them wrap.
    minWidth: 72,
    justifyContent: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
}));
