import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: SPACING.sm },
  reversedBoxes: { flexDirection: "row-reverse" },
  box: {
    minHeight: 60,
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 0,
  },
  // iOS delivers no touches, and so offers no paste, at an opacity below 0.01.
  input: { opacity: 0.02, color: "transparent" },
});
