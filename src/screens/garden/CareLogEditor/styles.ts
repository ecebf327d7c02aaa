import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  harvest: { gap: SPACING.sm },
  dateAndTime: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
