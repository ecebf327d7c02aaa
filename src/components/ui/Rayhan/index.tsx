import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { BodyLayer, EyesLayer, LeavesLayer, type RayhanPose } from "./layers";

export type { RayhanPose };

const BLINK_INTERVAL_MS = 3600;
const BLINK_DURATION_MS = 90;
const SWAY_DURATION_MS = 2200;
const SWAY_DEGREES = 3;
const STEM_ORIGIN = { transformOrigin: "50% 47%" };
const EYE_LINE_ORIGIN = { transformOrigin: "50% 71%" };

interface RayhanProps {
  size: number;
  pose?: RayhanPose;
}

/** The mascot. Each layer is its own view, so only transforms animate. */
export function Rayhan({ size, pose = "idle" }: RayhanProps): ReactNode {
  const eyeScale = useSharedValue(1);
  const swayDegrees = useSharedValue(-SWAY_DEGREES);
  const blinkStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: eyeScale.get() }],
  }));
  const swayStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${swayDegrees.get()}deg` }],
  }));

  useEffect(() => {
    const blinkAnimation = withSequence(
      withDelay(
        BLINK_INTERVAL_MS,
        withTiming(0.1, { duration: BLINK_DURATION_MS })
      ),
      withTiming(1, { duration: BLINK_DURATION_MS })
    );
    eyeScale.set(withRepeat(blinkAnimation, -1));
    swayDegrees.set(
      withRepeat(
        withTiming(SWAY_DEGREES, { duration: SWAY_DURATION_MS }),
        -1,
        true
      )
    );
  }, [eyeScale, swayDegrees]);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, STEM_ORIGIN, swayStyle]}>
        <LeavesLayer pose={pose} />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <BodyLayer pose={pose} />
      </View>
      <Animated.View
        style={[StyleSheet.absoluteFill, EYE_LINE_ORIGIN, blinkStyle]}
      >
        <EyesLayer pose={pose} />
      </Animated.View>
    </View>
  );
}
