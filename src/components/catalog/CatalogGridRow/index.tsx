import type { ReactNode } from "react";
import { View } from "react-native";

import type { CatalogPlant } from "@gharsa/domain";

import { CatalogGridCell } from "./CatalogGridCell";
import { styles } from "./styles";

const COLUMN_COUNT = 2;

/** FlashList does not mirror `numColumns`, so each list item is a whole row. */
export function splitIntoGridRows<Item>(items: Item[]): Item[][] {
  const rows: Item[][] = [];
  for (let index = 0; index < items.length; index += COLUMN_COUNT) {
    rows.push(items.slice(index, index + COLUMN_COUNT));
  }
  return rows;
}

export function CatalogGridRow({
  plants,
}: {
  plants: CatalogPlant[];
}): ReactNode {
  return (
    <View style={styles.row}>
      {plants.map((plant, columnIndex) => (
        // A key by plant id would remount the cell whenever its row is recycled.
        <CatalogGridCell key={columnIndex} plant={plant} />
      ))}
      {plants.length < COLUMN_COUNT && <View style={styles.cell} />}
    </View>
  );
}
