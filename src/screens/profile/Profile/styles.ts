import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  rowNotice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
