import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.md,
  },
  small: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: 1 },
  large: {
    minHeight: 33,
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
