import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  card: { marginTop: SPACING.md, padding: SPACING.md },
  link: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
});
