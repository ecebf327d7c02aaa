import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

interface PageProps extends PropsWithChildren {
  index: number;
  isCurrent: boolean;
  /** The fractional index that is in view. */
  position: SharedValue<number>;
  /** The x distance to the next page; negative in a right-to-left layout. */
  stride: number;
}

export function Page({
  index,
  isCurrent,
  position,
  stride,
  children,
}: PageProps): ReactNode {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * stride }],
  }));

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}
