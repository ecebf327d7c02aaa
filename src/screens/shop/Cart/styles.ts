import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  quantityRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  limit: { width: "100%" },
});
