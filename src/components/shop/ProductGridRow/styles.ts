import { createStylesHook, MIN_TOUCH_TARGET, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row", gap: SPACING.md },
  cell: { flex: 1, padding: 0 },
  link: { flexGrow: 1 },
  picture: {
    aspectRatio: 1.3,
    borderTopLeftRadius: RADII.md,
    borderTopRightRadius: RADII.md,
  },
  soldOutPicture: { opacity: 0.45 },
  stockTag: {
    position: "absolute",
    top: 0,
    width: "100%",
    padding: SPACING.sm,
  },
  name: { flexGrow: 1, paddingTop: 10, paddingHorizontal: SPACING.md },
  priceRow: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: "center",
    marginTop: -SPACING.xs,
    paddingStart: SPACING.md,
    paddingEnd: MIN_TOUCH_TARGET - SPACING.xs,
  },
  addButton: {
    position: "absolute",
    end: 0,
    bottom: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: SPACING.sm,
  },
  addDisc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.primary,
  },
}));
