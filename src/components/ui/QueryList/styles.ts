import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  separator: { height: SPACING.md },
  footer: { marginTop: SPACING.md },
});
