import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import {
  type ColorToken,
  LINE_HEIGHT_RATIOS,
  TEXT_VARIANTS,
  type TextVariant,
  usePalette,
} from "@/theme";

const ARABIC_LETTER_PATTERN = /[\u0600-\u06FF]/;
/** Truncated text clips at its box, and the bowl of ع reaches below the line. */
const DESCENDER_STYLE = { paddingBottom: 2, marginBottom: -2 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const { direction, textStartAlign } = useLayoutDirection();
  const font = TEXT_VARIANTS[variant];
  const { children, numberOfLines } = textProps;
  // A name can be Arabic while the app is in English.
  const hasArabic =
    typeof children === "string" && ARABIC_LETTER_PATTERN.test(children);
  const lineHeightRatio = LINE_HEIGHT_RATIOS[hasArabic ? "rtl" : direction];

  return (
    <Text
      style={[
        font,
        {
          color: palette[color],
          lineHeight: Math.round(font.fontSize * lineHeightRatio),
          textAlign: isCentered ? "center" : textStartAlign,
          writingDirection: direction,
        },
        hasArabic && numberOfLines !== undefined && DESCENDER_STYLE,
        style,
      ]}
      {...textProps}
    />
  );
}
