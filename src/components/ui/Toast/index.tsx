import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import FlashMessage, {
  type MessageComponentProps,
  showMessage,
} from "react-native-flash-message";

import { ToastBar, type ToastOptions } from "./ToastBar";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Replaces the visible toast. It draws behind modals, so use `Notice` there. */
export async function showToast(options: ToastOptions): Promise<void> {
  const isScreenReaderEnabled = await AccessibilityInfo.isScreenReaderEnabled();

  showMessage({
    message: options.message,
    duration: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    // Reaching the action with a screen reader can take any amount of time.
    autoHide: !(options.action && isScreenReaderEnabled),
    renderCustomContent: () => <ToastBar {...options} />,
  });
}

function ToastContent({
  message,
  renderCustomContent,
}: MessageComponentProps): ReactNode {
  return renderCustomContent?.({ message: message.message });
}

export function ToastHost(): ReactNode {
  // With the library's animation, a toast shown while another hides is erased.
  return (
    <FlashMessage
      position="bottom"
      animated={false}
      MessageComponent={ToastContent}
    />
  );
}
