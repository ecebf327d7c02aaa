import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.xs },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: RADII.md - SPACING.xs,
  },
  texts: { flex: 1, gap: SPACING.xs },
  body: { gap: SPACING.md, padding: SPACING.md },
});
