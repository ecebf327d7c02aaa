import { StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET, RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    paddingVertical: SPACING.xs,
  },
  large: { minHeight: 52, gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  compact: { minHeight: MIN_TOUCH_TARGET, gap: 6, paddingHorizontal: 14 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
