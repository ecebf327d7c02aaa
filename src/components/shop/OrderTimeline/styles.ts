import { createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  step: { flexDirection: "row", gap: SPACING.md },
  rail: { alignItems: "center" },
  connector: {
    width: 3,
    minHeight: 14,
    flexGrow: 1,
    marginVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: palette.border,
  },
  reachedConnector: { backgroundColor: palette.primary },
  texts: {
    minHeight: 36,
    flex: 1,
    alignSelf: "flex-start",
    justifyContent: "center",
    marginTop: -2,
  },
}));
