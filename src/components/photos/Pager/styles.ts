import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  pager: { flex: 1, overflow: "hidden" },
});
