import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  cover: { borderRadius: RADII.sm },
  texts: { flex: 1, gap: 2 },
});
