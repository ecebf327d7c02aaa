import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { useStyles } from "./styles";

interface CardProps extends ViewProps {
  /** For a card of `ListRow`s, which bring their own padding. */
  isList?: boolean;
}

export function Card({
  isList = false,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();

  return (
    <View
      style={[styles.card, isList ? styles.list : styles.padded, style]}
      {...viewProps}
    />
  );
}
