import { Platform } from "react-native";

import {
  createStylesHook,
  LINE_HEIGHT_RATIOS,
  SPACING,
  TEXT_VARIANTS,
} from "@/theme";

/** Arabic can be typed in either language, and the font's own line clips it. */
export const INPUT_LINE_HEIGHT = Math.round(
  TEXT_VARIANTS.body.fontSize * LINE_HEIGHT_RATIOS.rtl
);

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
    // On iOS a line height moves a single line off the centre of its input.
    lineHeight: Platform.OS === "ios" ? undefined : INPUT_LINE_HEIGHT,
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
    lineHeight: INPUT_LINE_HEIGHT,
    paddingVertical: SPACING.md,
    textAlignVertical: "top",
  },
  trailingButton: { marginEnd: -SPACING.md },
}));
