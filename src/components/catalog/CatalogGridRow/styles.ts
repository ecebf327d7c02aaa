import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@/theme";

export const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, paddingBottom: SPACING.md },
  cell: { flex: 1 },
  card: { flexGrow: 1, gap: 0, padding: 0 },
  picture: {
    aspectRatio: 1.3,
    paddingVertical: 2,
    borderTopLeftRadius: RADII.md,
    borderTopRightRadius: RADII.md,
  },
  illustration: { flex: 1 },
  texts: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  fact: { flexDirection: "row", alignItems: "center", gap: 3 },
});
