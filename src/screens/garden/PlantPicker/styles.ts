import { StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  photoSection: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  row: { marginBottom: SPACING.sm, paddingVertical: 0 },
});
