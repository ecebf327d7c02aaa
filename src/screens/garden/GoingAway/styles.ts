import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  intro: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  introText: { flex: 1 },
});
