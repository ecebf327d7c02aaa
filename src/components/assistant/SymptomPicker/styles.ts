import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
