import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm, flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
