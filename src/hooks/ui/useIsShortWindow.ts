import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Whether pictures should shrink: on a small phone, or with large text. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
