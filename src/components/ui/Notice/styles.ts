import { StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET, RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sm,
  },
  content: {
    minHeight: MIN_TOUCH_TARGET,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
