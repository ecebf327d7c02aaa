import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  contactLinks: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  buttonRow: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  rowButton: { flexGrow: 1 },
});
