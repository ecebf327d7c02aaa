import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  topic: { gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
});
