import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  container: { flex: 1, backgroundColor: palette.scrim },
  backdrop: { minHeight: SPACING.xxl, flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: palette.background,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.md,
    paddingStart: SCREEN_MARGIN,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
  footer: { padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
}));
