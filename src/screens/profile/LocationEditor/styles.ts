import { StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  // It does not grow, so a status stays at the top, clear of the keyboard.
  body: { gap: SPACING.md },
});
