import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
  },
});
