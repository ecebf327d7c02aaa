import { type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const FILL_DURATION_MS = 500;

interface AnimatedFillProps {
  initialFraction: number;
  fraction: number;
  style: StyleProp<ViewStyle>;
}

export function AnimatedFill({
  initialFraction,
  fraction,
  style,
}: AnimatedFillProps): ReactNode {
  const shownFraction = useSharedValue(initialFraction);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${shownFraction.get() * 100}%` as const,
  }));

  useEffect(() => {
    shownFraction.set(withTiming(fraction, { duration: FILL_DURATION_MS }));
  }, [fraction, shownFraction]);

  return <Animated.View testID="progress-fill" style={[style, widthStyle]} />;
}
