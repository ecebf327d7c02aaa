import { Platform } from "react-native";

const IOS_MODAL_DISMISSAL_MS = 600;

/**
 * UIKit ignores a dismissal that starts during another, and neither an
 * unmounted `Modal` nor the photo picker reports the end of its own.
 */
export async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await new Promise((resolve) => setTimeout(resolve, IOS_MODAL_DISMISSAL_MS));
}
