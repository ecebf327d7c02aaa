import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useStyles } from "./styles";

interface BubbleProps extends PropsWithChildren {
  /** A round button beside the bubble. */
  action?: ReactNode;
}

/** A chat bubble on Rayhan's side. */
export function Bubble({ action, children }: BubbleProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.bubble}>{children}</View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}
