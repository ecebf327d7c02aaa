import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from "@/theme";

const CONTROL_HEIGHT = 52;

export const useStyles = createStylesHook((palette) => ({
  composer: {
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: palette.background,
  },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  inputBox: {
    flex: 1,
    paddingVertical: SPACING.xs,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  input: { maxHeight: 132, alignSelf: "center", alignContent: "center" },
  sendButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: palette.primary,
  },
}));
