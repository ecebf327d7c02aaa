import { type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";

import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { useFooterRegistration } from "@/hooks/ui/useFooterOffset";
import { SPACING } from "@/theme";

import { useStyles } from "./styles";

/** Holds a screen's main action. Toasts and focused fields stay above it. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [height, setHeight] = useState(0);
  useFooterRegistration(height);

  return (
    <View
      onLayout={(event) =>
        setHeight(Math.round(event.nativeEvent.layout.height))
      }
      style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
    >
      {children}
    </View>
  );
}
