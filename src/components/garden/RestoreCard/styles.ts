import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  details: { flex: 1, gap: SPACING.sm },
});
