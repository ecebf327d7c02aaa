import type { ReactNode } from "react";
import type { DimensionValue } from "react-native";
import Animated from "react-native-reanimated";

import { RADII, usePalette } from "@/theme";

import { usePulseStyle } from "./usePulseStyle";

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height,
  width = "100%",
  radius = RADII.md,
}: SkeletonProps): ReactNode {
  const palette = usePalette();
  const pulseStyle = usePulseStyle();

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: palette.border,
        },
        pulseStyle,
      ]}
    />
  );
}
