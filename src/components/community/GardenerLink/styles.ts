import { StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET } from "@/theme";

export const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  texts: { flex: 1 },
});
