import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  overview: { gap: SPACING.md, marginBottom: SPACING.sm },
  filterBar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
  },
  search: { flex: 1 },
  footer: { gap: SPACING.md, marginTop: SPACING.md },
});
