import { StyleSheet } from "react-native";

import { RADII } from "@/theme";

export const styles = StyleSheet.create({
  frame: { overflow: "hidden", padding: 2, borderRadius: RADII.sm },
  illustration: { flex: 1 },
});
