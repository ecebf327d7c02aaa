import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  advice: { gap: 2, padding: SPACING.md, borderRadius: RADII.sm },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flex: 1 },
});
