import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  heading: {
    marginTop: SPACING.md,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  title: { flex: 1 },
});
