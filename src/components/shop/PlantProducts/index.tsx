import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { useGridRows } from "@/hooks/catalog/useGridRows";
import { useGetProductsInfiniteQuery } from "@/store/shop/shopApi";

import { CartButton } from "../CartButton";
import { ProductGridRow } from "../ProductGridRow";

import { styles } from "./styles";

/** Renders nothing until products load, because the guide must work offline. */
export function PlantProducts({
  catalogPlantId,
}: {
  catalogPlantId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { currentData } = useGetProductsInfiniteQuery({
    active: true,
    catalogPlantId,
  });
  const rows = useGridRows(currentData?.pages.flat() ?? []);
  if (rows.length === 0) return null;

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t("shop.product.forPlant")}
        </AppText>
        <CartButton />
      </View>
      {rows.map((row, rowIndex) => (
        <ProductGridRow key={rowIndex} products={row} />
      ))}
    </>
  );
}
