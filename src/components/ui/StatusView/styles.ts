import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  shortContainer: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  texts: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
