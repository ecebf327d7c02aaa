import { type ReactNode, useId } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { SPACING, usePalette } from "@/theme";

import { useStyles } from "./styles";

/** Keeps the status bar legible over a photo of any brightness. */
export function StatusBarScrim(): ReactNode {
  const styles = useStyles();
  const { background } = usePalette();
  const insets = useSafeAreaInsets();
  const gradientId = useId();

  return (
    <Svg
      width="100%"
      height={insets.top + SPACING.xl}
      style={styles.statusBarScrim}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={background} stopOpacity={0.9} />
          <Stop offset={1} stopColor={background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
