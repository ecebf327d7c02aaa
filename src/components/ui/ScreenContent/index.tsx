import { type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { SPACING } from "@/theme";

import { PullToRefresh } from "../PullToRefresh";

import { useStyles } from "./styles";

/** Keeps the message under the focused field visible too. */
const FIELD_CLEARANCE = 56;

interface ScreenContentProps extends PropsWithChildren {
  /** The screen's main action. It stays above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a `Screen`. */
export function ScreenContent({
  footer,
  onRefresh,
  children,
}: ScreenContentProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: bottomInset + SPACING.xl },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
