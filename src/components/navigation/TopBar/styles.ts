import { StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
    pointerEvents: "box-none",
  },
  title: { flex: 1, paddingHorizontal: SPACING.xs, pointerEvents: "box-none" },
});
