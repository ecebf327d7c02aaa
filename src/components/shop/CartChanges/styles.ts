import { createStylesHook, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  card: { backgroundColor: palette.warningContainer },
  title: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
}));
