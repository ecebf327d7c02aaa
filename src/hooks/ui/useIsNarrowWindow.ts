import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 340;

/** Whether few words fit on a line: on a small phone, or with large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
