import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  header: { gap: SPACING.xl, marginBottom: SPACING.md },
  plant: {
    flexDirection: "row",
    marginBottom: SPACING.md,
    padding: SPACING.md,
  },
  credits: { flex: 1, gap: SPACING.xs },
});
