import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  // A fixed width keeps the tiles of a short last row from stretching.
  cell: { width: "33.3%", flexDirection: "row", padding: SPACING.xs },
  tile: { paddingHorizontal: SPACING.xs },
  picture: { width: 72, height: 72 },
  checkMark: { position: "absolute", top: 6, end: 6 },
});
