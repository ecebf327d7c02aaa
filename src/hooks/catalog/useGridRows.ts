import { useMemo } from "react";

import { useGridColumnCount } from "./useGridColumnCount";

/** FlashList does not mirror `numColumns`, so each list item is a whole row. */
export function useGridRows<Item>(items: Item[]): Item[][] {
  const columnCount = useGridColumnCount();

  return useMemo(() => {
    const rows: Item[][] = [];
    for (let index = 0; index < items.length; index += columnCount) {
      rows.push(items.slice(index, index + columnCount));
    }
    return rows;
  }, [items, columnCount]);
}
