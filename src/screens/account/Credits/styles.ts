import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  header: { gap: SPACING.xl, marginBottom: SPACING.md },
  plant: { gap: SPACING.sm, marginBottom: SPACING.md },
});
