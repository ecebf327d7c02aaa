import { StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  thread: { flex: 1 },
  composer: {
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
