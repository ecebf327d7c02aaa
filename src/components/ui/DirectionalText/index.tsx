import type { ComponentProps, ReactNode } from "react";

import { getTextDirection } from "@/helpers/text/getTextDirection";
import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";

import { AppText } from "../AppText";

const OPPOSITE_ALIGNMENTS = { left: "right", right: "left" } as const;

type DirectionalTextProps = ComponentProps<typeof AppText> & {
  children: string;
};

/** A caption, comment or message, in its own direction in either language. */
export function DirectionalText({
  style,
  ...textProps
}: DirectionalTextProps): ReactNode {
  const { direction, textStartAlign } = useLayoutDirection();
  const writingDirection = getTextDirection(textProps.children) ?? direction;
  const textAlign =
    writingDirection === direction
      ? textStartAlign
      : OPPOSITE_ALIGNMENTS[textStartAlign];

  return (
    <AppText {...textProps} style={[{ writingDirection, textAlign }, style]} />
  );
}
