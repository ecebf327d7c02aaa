import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { type ColorToken, usePalette } from "@/theme";

import { AnimatedFill } from "./AnimatedFill";
import { useStyles } from "./styles";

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
  const fillStyle = [styles.fill, { backgroundColor: palette[color] }];

  // An animated view is slow to mount, and most bars in a list never change.
  const [initialFraction] = useState(fraction);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && fraction !== initialFraction) setHasChanged(true);

  return (
    <View aria-hidden style={styles.track}>
      {hasChanged ? (
        <AnimatedFill
          initialFraction={initialFraction}
          fraction={fraction}
          style={fillStyle}
        />
      ) : (
        <View
          testID="progress-fill"
          style={[fillStyle, { width: `${fraction * 100}%` }]}
        />
      )}
    </View>
  );
}
