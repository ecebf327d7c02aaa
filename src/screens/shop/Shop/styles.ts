import { StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs },
  skeleton: { flexDirection: "row", gap: SPACING.md },
  skeletonColumn: { flex: 1 },
});
