import type { ReactNode } from "react";

import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { type ColorToken, usePalette } from "@/theme";
import { Ionicons } from "@/theme/ionicons";

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_PATTERN =
  /^(chevron|arrow)-(back|forward|undo)|^log-out|^bicycle/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text around it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = "text",
}: IconProps): ReactNode {
  const palette = usePalette();
  const { isRtl } = useLayoutDirection();
  const isMirrored = isRtl && DIRECTIONAL_ICON_PATTERN.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      style={isMirrored && MIRRORED_STYLE}
    />
  );
}
