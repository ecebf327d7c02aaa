import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  avatar: {
    padding: 5,
    borderRadius: RADII.pill,
    backgroundColor: palette.yellowTint,
  },
  listHeader: { paddingHorizontal: SCREEN_MARGIN },
  row: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  emptyChat: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
  skeleton: { marginTop: "auto" },
  skeletonQuestion: { alignItems: "flex-end" },
  composer: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  // It scrolls where large text or the keyboard would push the input out of view.
  accessory: { flexGrow: 0, margin: -SPACING.sm },
  accessoryContent: { padding: SPACING.sm },
  selectedPlant: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingStart: SPACING.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.md,
    backgroundColor: palette.surface,
  },
  hintPicture: { width: 40, height: 40 },
}));
