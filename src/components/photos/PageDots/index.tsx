import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { useStyles } from "./styles";

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
  style?: StyleProp<ViewStyle>;
}

/** Marks the current page, on top of a photo. */
export function PageDots({
  pageCount,
  pageIndex,
  style,
}: PageDotsProps): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.dots, style]}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}
