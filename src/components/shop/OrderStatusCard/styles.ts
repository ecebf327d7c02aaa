import { createStylesHook, RADII, SPACING } from "@/theme";

import { STEP_MARKER_SIZE } from "../OrderStepMarker/styles";

/** Four fit in one row at 320 points. */
const STEP_LABEL_WIDTH = 70;

export const useStyles = createStylesHook((palette) => ({
  card: { gap: 0, padding: 0, borderRadius: RADII.lg },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: palette.greenTint,
  },
  refused: { backgroundColor: palette.peachTint },
  cancelled: { backgroundColor: palette.sandTint },
  headerTexts: { flex: 1, gap: SPACING.xs },
  progress: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  // Centres each marker over its label.
  markers: { paddingHorizontal: (STEP_LABEL_WIDTH - STEP_MARKER_SIZE) / 2 },
  labels: { flexDirection: "row", justifyContent: "space-between" },
  label: { width: STEP_LABEL_WIDTH },
  cash: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
    backgroundColor: palette.heroBackground,
  },
}));
