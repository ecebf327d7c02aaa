import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

export const styles = StyleSheet.create({
  fields: { gap: 20 },
  // An edit made during the upload would not be published.
  lockedFields: { opacity: 0.6, pointerEvents: "none" },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { width: "100%", gap: SPACING.xs, padding: SPACING.xs },
  halfCell: { width: "50%" },
  thirdCell: { width: "33.3%" },
  removeButton: { position: "absolute", top: SPACING.xs, end: SPACING.xs },
  progress: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
