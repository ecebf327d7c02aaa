import type { ComponentProps, ReactNode } from "react";

import { AppText } from "@/components/ui";
import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { LINE_HEIGHT_RATIOS, TEXT_VARIANTS } from "@/theme";
import { detectLanguage } from "@gharsa/domain";

const WRITING_DIRECTIONS = { ar: "rtl", en: "ltr" } as const;

type MessageTextProps = ComponentProps<typeof AppText> & { children: string };

/** Text in its own direction, which in a chat can differ from the app's. */
export function MessageText({
  style,
  ...textProps
}: MessageTextProps): ReactNode {
  const { direction, textStartAlign } = useLayoutDirection();
  const language = detectLanguage(textProps.children);
  const writingDirection = language ? WRITING_DIRECTIONS[language] : direction;
  const { fontSize } = TEXT_VARIANTS[textProps.variant ?? "body"];

  return (
    <AppText
      {...textProps}
      style={[
        writingDirection !== direction && {
          writingDirection,
          textAlign: textStartAlign === "left" ? "right" : "left",
          lineHeight: Math.round(
            fontSize * LINE_HEIGHT_RATIOS[writingDirection]
          ),
        },
        style,
      ]}
    />
  );
}
