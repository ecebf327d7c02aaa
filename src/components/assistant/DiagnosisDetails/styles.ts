import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  section: { gap: SPACING.xs },
  step: { flexDirection: "row", gap: 10 },
  stepNumber: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.primaryContainer,
  },
  stepText: { flex: 1, paddingTop: 2 },
  alternative: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.sm,
  },
}));
