import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  body: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});
