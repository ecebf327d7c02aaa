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

  return (
    <Text
      style={[
        font,
        {
          color: palette[color],
          lineHeight: Math.round(font.fontSize * LINE_HEIGHT_RATIOS[direction]),
          textAlign: isCentered ? "center" : textStartAlign,
          writingDirection: direction,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
