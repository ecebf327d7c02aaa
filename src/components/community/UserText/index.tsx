import type { ReactNode } from "react";

import { AppText } from "@/components/ui";
import { getTextDirection } from "@/helpers/community/getTextDirection";
import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { LINE_HEIGHT_RATIOS, TEXT_VARIANTS, type TextVariant } from "@/theme";

const OPPOSITE_ALIGNMENTS = { left: "right", right: "left" } as const;

interface UserTextProps {
  text: string;
  variant?: TextVariant;
  numberOfLines?: number;
}

/** Text that a user wrote, in its own direction whatever the app's language. */
export function UserText({
  text,
  variant = "body",
  numberOfLines,
}: UserTextProps): ReactNode {
  const { direction: layoutDirection, textStartAlign } = useLayoutDirection();
  const direction = getTextDirection(text) ?? layoutDirection;

  return (
    <AppText
      variant={variant}
      numberOfLines={numberOfLines}
      style={{
        writingDirection: direction,
        textAlign:
          direction === layoutDirection
            ? textStartAlign
            : OPPOSITE_ALIGNMENTS[textStartAlign],
        lineHeight: Math.round(
          TEXT_VARIANTS[variant].fontSize * LINE_HEIGHT_RATIOS[direction]
        ),
      }}
    >
      {text}
    </AppText>
  );
}
