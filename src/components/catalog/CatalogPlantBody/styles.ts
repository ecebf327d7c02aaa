import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  condition: {
    minHeight: 26,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  conditionLabel: { flex: 1 },
  conditionValue: { maxWidth: "45%" },
});
