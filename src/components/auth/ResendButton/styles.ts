import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  // As tall as the button that replaces it, so the footer does not jump.
  countdown: { minHeight: 52, justifyContent: "center" },
});
