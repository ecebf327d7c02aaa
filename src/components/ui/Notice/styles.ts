import { StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET, RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sm,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: "40%",
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
