import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { splitIntoGridRows } from "@/components/catalog/CatalogGridRow";
import { AppText } from "@/components/ui";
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
  const products = currentData?.pages.flat() ?? [];
  if (products.length === 0) return null;

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t("shop.product.forPlant")}
        </AppText>
        <CartButton />
      </View>
      {splitIntoGridRows(products).map((row, rowIndex) => (
        <ProductGridRow key={rowIndex} products={row} />
      ))}
    </>
  );
}
