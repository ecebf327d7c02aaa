import { useEffect } from "react";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const PULSE_DURATION_MS = 800;

export function usePulseStyle(): AnimatedStyle<{ opacity: number }> {
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)
    );
  }, [opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
