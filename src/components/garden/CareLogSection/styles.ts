import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  day: { gap: 6 },
  time: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
