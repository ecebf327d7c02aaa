import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: SPACING.md,
    paddingEnd: SPACING.md,
  },
  link: { flex: 1 },
});
