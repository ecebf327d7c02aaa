import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
});
