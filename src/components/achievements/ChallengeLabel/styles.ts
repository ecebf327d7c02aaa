import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  // The illustration has an empty margin of its own.
  cover: { marginHorizontal: -SPACING.xs },
  texts: { flex: 1 },
});
