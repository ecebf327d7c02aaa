import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  order: { gap: 10, padding: 14 },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.xs,
  },
  allOrdersButton: { marginTop: -SPACING.sm },
});
