import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  options: { flexDirection: "row", gap: SPACING.sm },
  wrappedOptions: { flexWrap: "wrap" },
});
