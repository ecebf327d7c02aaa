import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from "@/theme";

const STEP_ICON_SIZE = 36;

export const useStyles = createStylesHook((palette) => ({
  hero: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -SPACING.lg,
    marginHorizontal: -SPACING.lg,
    padding: SPACING.sm,
    paddingStart: SPACING.lg,
    borderTopLeftRadius: RADII.md,
    borderTopRightRadius: RADII.md,
  },
  heroTexts: { flex: 1, gap: SPACING.xs },
  steps: { flexDirection: "row" },
  stepTrack: {
    position: "absolute",
    start: "17%",
    end: "17%",
    height: STEP_ICON_SIZE,
    justifyContent: "center",
  },
  step: { flex: 1, alignItems: "center", gap: SPACING.xs },
  stepIcon: {
    width: STEP_ICON_SIZE,
    height: STEP_ICON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.surfaceVariant,
  },
  doneStepIcon: { backgroundColor: palette.primary },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
}));
