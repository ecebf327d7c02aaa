import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
