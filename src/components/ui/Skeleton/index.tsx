import { type ReactNode, useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADII, usePalette } from "@/theme";

const PULSE_DURATION_MS = 800;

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
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)
    );
  }, [opacity]);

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
