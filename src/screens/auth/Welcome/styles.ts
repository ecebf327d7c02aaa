import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
  features: { gap: SPACING.sm },
  feature: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  featureIcon: {
    padding: 7,
    borderRadius: RADII.pill,
    backgroundColor: palette.primaryContainer,
  },
}));
