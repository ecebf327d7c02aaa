import {
  createStylesHook,
  MIN_TOUCH_TARGET,
  RADII,
  SCREEN_MARGIN,
  SPACING,
  TEXT_VARIANTS,
} from "@/theme";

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
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
  },
  skeletonQuestion: { alignItems: "flex-end" },
  composer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  hintPicture: { width: 40, height: 40 },
  inputBox: {
    flexDirection: "row",
    alignItems: "flex-end",
    padding: 3,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: 26,
    backgroundColor: palette.surface,
  },
  disabledInputBox: { backgroundColor: palette.surfaceVariant },
  invalidInputBox: { borderColor: palette.error },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    color: palette.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  counterRow: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
}));
