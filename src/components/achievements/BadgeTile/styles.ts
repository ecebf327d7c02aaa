import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: SPACING.xs, paddingHorizontal: 2 },
});
