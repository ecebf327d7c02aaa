import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { useGridRows } from "./useGridRows";

it.each([
  { width: 320, fontScale: 1, expectedRows: [[1, 2], [3]] },
  { width: 390, fontScale: 2, expectedRows: [[1], [2], [3]] },
])(
  "splits three items into $expectedRows at width $width and fontScale $fontScale",
  ({ width, fontScale, expectedRows }) => {
    Dimensions.set({
      window: { ...Dimensions.get("window"), width, fontScale },
    });

    const { result } = renderHook(() => useGridRows([1, 2, 3]));

    expect(result.current).toEqual(expectedRows);
  }
);
