import { createStylesHook, RADII, SPACING } from "@/theme";

const BADGE_SIZE = 34;

export const useStyles = createStylesHook((palette) => ({
  container: { alignSelf: "stretch", gap: SPACING.sm },
  centered: { alignSelf: "center" },
  badge: {
    position: "absolute",
    bottom: -2,
    end: -2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderColor: palette.background,
    borderRadius: RADII.pill,
    backgroundColor: palette.primary,
  },
}));
