import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  heightHeader: {
    flexDirection: "row",
    alignItems: "center",
    // Aligns the add button's icon, not its touch target, with the card's padding.
    marginVertical: -SPACING.sm,
    marginEnd: -SPACING.sm,
  },
  heightTitle: { flex: 1, paddingVertical: SPACING.xs },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  photoPair: { flexDirection: "row", gap: SPACING.md },
  photoColumn: { flex: 1, gap: SPACING.sm },
});
