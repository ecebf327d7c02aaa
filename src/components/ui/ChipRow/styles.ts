import { StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
