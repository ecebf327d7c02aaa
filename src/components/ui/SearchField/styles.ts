import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  inputArea: { flex: 1, alignSelf: "stretch", flexDirection: "row" },
  placeholder: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    pointerEvents: "none",
  },
});
