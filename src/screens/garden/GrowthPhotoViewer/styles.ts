import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center" },
  caption: { flex: 1 },
  secondaryText: { opacity: 0.75 },
  // Reserves two lines, so that the controls keep their position on every page.
  note: { minHeight: 44 },
});
