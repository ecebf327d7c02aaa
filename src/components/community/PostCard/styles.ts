import { StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  actions: { flexDirection: "row", paddingVertical: 2 },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
  hiddenNotice: { padding: SPACING.md },
  section: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
