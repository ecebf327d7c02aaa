import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  steps: { padding: SPACING.md },
  step: { flexDirection: "row", gap: SPACING.md },
  markerColumn: { alignItems: "center" },
  connector: {
    width: 3,
    minHeight: 14,
    flexGrow: 1,
    marginVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: palette.primary,
  },
  texts: {
    minHeight: 36,
    flex: 1,
    alignSelf: "flex-start",
    justifyContent: "center",
    marginTop: -2,
  },
}));
