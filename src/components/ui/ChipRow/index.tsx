import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";

import { styles } from "./styles";

/** Scrolls to the screen's edges from inside the screen margin. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
