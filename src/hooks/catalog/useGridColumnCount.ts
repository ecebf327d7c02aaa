import { useWindowDimensions } from "react-native";

/** In a narrower window, a name such as "Chamomile" breaks inside the word. */
const MIN_TWO_COLUMN_WIDTH = 270;

/** The columns of the plant and product grids: two, or one with large text. */
export function useGridColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
}
