import type { PropsWithChildren, ReactNode } from "react";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { useFooterOffset } from "@/hooks/ui/useFooterOffset";
import { SPACING } from "@/theme";

import { PullToRefresh } from "../PullToRefresh";
import { ScreenFooter } from "../ScreenFooter";

import { styles } from "./styles";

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
  const bottomInset = useBottomInset();
  const footerOffset = useFooterOffset();

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerOffset + FIELD_CLEARANCE}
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
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}
