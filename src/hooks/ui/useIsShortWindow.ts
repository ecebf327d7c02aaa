import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 660;

/** Whether few lines of text fit: on a small phone, or with large text. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
