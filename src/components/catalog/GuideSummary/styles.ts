import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  safetyRows: { gap: SPACING.sm },
  safetyRow: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  safetyTexts: { flex: 1 },
});
