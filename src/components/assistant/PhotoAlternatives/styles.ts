import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: SPACING.md },
  picture: { width: "80%", aspectRatio: 1 },
});
