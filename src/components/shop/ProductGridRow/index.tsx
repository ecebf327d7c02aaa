import type { ReactNode } from "react";
import { View } from "react-native";

import { useGridColumnCount } from "@/hooks/catalog/useGridColumnCount";
import type { Product } from "@gharsa/domain";

import { ProductCell } from "./ProductCell";
import { useStyles } from "./styles";

/** One row from `useGridRows`. */
export function ProductGridRow({
  products,
}: {
  products: Product[];
}): ReactNode {
  const styles = useStyles();
  const columnCount = useGridColumnCount();
  return (
    <View style={styles.row}>
      {products.map((product, columnIndex) => (
        // A key by product id would remount the cell when its row is recycled.
        <ProductCell key={columnIndex} product={product} />
      ))}
      {products.length < columnCount && <View style={styles.cell} />}
    </View>
  );
}
