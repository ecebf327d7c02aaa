import { StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
  emptyFeed: { gap: SPACING.md },
  invitation: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  suggestions: { gap: SPACING.xs },
  suggestion: {
    justifyContent: "space-between",
    marginVertical: SPACING.xs,
    padding: SPACING.md,
  },
  avatar: { alignSelf: "center", marginBottom: SPACING.sm },
});
