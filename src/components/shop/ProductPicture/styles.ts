import { StyleSheet } from "react-native";

import { RADII } from "@/theme";

export const styles = StyleSheet.create({
  frame: { justifyContent: "center", overflow: "hidden" },
  rowPicture: { width: 56, height: 56, borderRadius: RADII.sm },
  illustration: { height: "78%" },
});
