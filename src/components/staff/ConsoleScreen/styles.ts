import { StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  control: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});
