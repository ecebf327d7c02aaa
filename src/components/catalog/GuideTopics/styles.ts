import { createStylesHook, RADII, SPACING } from "@/theme";

const ICON_DISC_SIZE = 32;

export const useStyles = createStylesHook((palette) => ({
  topic: { gap: SPACING.sm },
  dividedTopic: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  iconDisc: {
    width: ICON_DISC_SIZE,
    height: ICON_DISC_SIZE,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  title: { flex: 1 },
}));
