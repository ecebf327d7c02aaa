import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
