import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: "center", overflow: "hidden" },
  image: { flex: 1, pointerEvents: "none" },
});
