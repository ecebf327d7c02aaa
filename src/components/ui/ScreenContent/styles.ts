import { StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 20,
    padding: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
