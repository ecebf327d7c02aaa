import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { type ColorToken, usePalette } from "@/theme";

import { useStyles } from "./styles";

const FILL_DURATION_MS = 500;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorToken;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  fraction,
  color = "primary",
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${Math.round(fraction * 100)}%` as const, {
      duration: FILL_DURATION_MS,
    }),
  }));

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View
        style={[styles.fill, { backgroundColor: palette[color] }, widthStyle]}
      />
    </View>
  );
}
