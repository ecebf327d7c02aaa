import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  content: { alignItems: "center", gap: SPACING.sm, paddingBottom: SPACING.sm },
});
