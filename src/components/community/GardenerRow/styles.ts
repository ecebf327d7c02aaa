import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    padding: SPACING.md,
  },
  label: { flexGrow: 1, flexShrink: 1, flexDirection: "row" },
});
