import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: SPACING.md,
    borderRadius: RADII.md,
  },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingEnd: SPACING.xs,
  },
});
