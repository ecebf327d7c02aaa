import { createStylesHook, SPACING, TEXT_VARIANTS } from "@/theme";

/** The box that text, search and date inputs share. */
export const useInputBoxStyles = createStylesHook((palette) => ({
  box: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: 16,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.error },
  input: {
    ...TEXT_VARIANTS.body,
    minWidth: 0,
    flex: 1,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: 0,
    color: palette.text,
    // The box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: SPACING.md,
    textAlignVertical: "top",
  },
  trailingButton: { marginEnd: -SPACING.md },
}));
