import type { ReactNode } from "react";
import { View } from "react-native";

import { useGridColumnCount } from "@/hooks/catalog/useGridColumnCount";
import type { CatalogPlant } from "@gharsa/domain";

import { CatalogGridCell } from "./CatalogGridCell";
import { styles } from "./styles";

export function CatalogGridRow({
  plants,
}: {
  plants: CatalogPlant[];
}): ReactNode {
  const columnCount = useGridColumnCount();
  return (
    <View style={styles.row}>
      {plants.map((plant, columnIndex) => (
        // A key by plant id would remount the cell whenever its row is recycled.
        <CatalogGridCell key={columnIndex} plant={plant} />
      ))}
      {plants.length < columnCount && <View style={styles.cell} />}
    </View>
  );
}
