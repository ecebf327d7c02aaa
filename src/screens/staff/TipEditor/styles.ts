import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  textCard: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.md,
    backgroundColor: palette.warningContainer,
  },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  headerTexts: { flex: 1 },
}));
