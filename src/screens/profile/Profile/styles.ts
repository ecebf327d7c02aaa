import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  header: { alignItems: "center", gap: SPACING.sm },
  identity: { alignSelf: "stretch" },
  rowNotice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
