import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", padding: 10 },
  texts: { flex: 1, gap: SPACING.sm },
});
