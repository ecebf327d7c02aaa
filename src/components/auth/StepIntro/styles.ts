import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  intro: { gap: SPACING.sm },
  centered: { flexGrow: 1, justifyContent: "center" },
  message: { alignSelf: "center" },
  picture: { marginBottom: SPACING.sm },
});
