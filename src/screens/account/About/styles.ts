import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: SPACING.xs },
  section: { gap: SPACING.sm },
});
