import { StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET } from "@/theme";

export const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: "100%",
    alignSelf: "flex-start",
    justifyContent: "center",
  },
});
