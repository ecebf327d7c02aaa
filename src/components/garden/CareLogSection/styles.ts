import { CARD_SHADOW, createStylesHook, RADII, SPACING } from "@/theme";

export const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  typeButtons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  typeButton: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: palette.surface,
    boxShadow: CARD_SHADOW,
  },
  // The buttons are equally wide until large text makes them wrap.
  typeLabel: { minWidth: 80 },
  addIcon: { position: "absolute", top: 6, end: 6 },
  calendarCard: { gap: SPACING.sm, padding: SPACING.md },
  calendarTitle: { paddingHorizontal: SPACING.xs },
  calendar: { gap: SPACING.xs },
  week: { flexDirection: "row" },
  calendarDay: {
    minHeight: 48,
    flex: 1,
    gap: 2,
    marginHorizontal: 2,
    paddingVertical: 3,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: RADII.sm,
  },
  today: { borderColor: palette.primary },
  calendarIcons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
  historyHeader: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: -SPACING.sm,
    marginEnd: -SPACING.sm,
  },
  day: { gap: 6 },
}));
