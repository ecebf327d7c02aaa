import { StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs },
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.md },
  summary: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    marginBottom: -SPACING.xs,
  },
  summaryTexts: { flex: 1 },
  sheetActions: { flexDirection: "row", gap: SPACING.sm },
  showResultsButton: { flex: 1 },
});
