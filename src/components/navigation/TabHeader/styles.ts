import { StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  texts: { flex: 1 },
});
