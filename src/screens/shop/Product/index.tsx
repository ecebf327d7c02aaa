import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SowingTag } from "@/components/catalog/SowingTag";
import { HeroScreen } from "@/components/navigation/HeroScreen";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { CartButton } from "@/components/shop/CartButton";
import { DeliveryCard } from "@/components/shop/DeliveryCard";
import { StockTag } from "@/components/shop/StockTag";
import { AppText, OfflineNotice } from "@/components/ui";
import { formatMoney } from "@/helpers/shop/formatShop";
import { useCurrentProduct } from "@/hooks/shop/useCurrentProduct";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { getLocalizedField } from "@gharsa/domain";

import { AddToCartBar } from "./AddToCartBar";
import { PlantCare } from "./PlantCare";
import { ProductGallery } from "./ProductGallery";
import { useStyles } from "./styles";

export function ProductScreen({
  route: { params },
}: TabStackScreenProps<"Product">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { product, refreshProduct } = useCurrentProduct(params.product);
  const plant = useAppSelector(selectCatalogPlantsById).get(
    product.catalogPlantId ?? ""
  );
  const name = getLocalizedField(product, "name", language);
  const description = getLocalizedField(product, "description", language);

  return (
    <HeroScreen
      hero={<ProductGallery key={product.photos.join()} product={product} />}
      title={name}
      headerActions={<CartButton />}
      onRefresh={refreshProduct}
      footer={<AddToCartBar product={product} />}
    >
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      <View style={styles.priceRow}>
        <AppText variant="heading" color="primary">
          {formatMoney(t, product.priceMinor, product.currency)}
        </AppText>
        {product.active && <StockTag size="large" stock={product.stock} />}
      </View>
      <OfflineNotice />
      {description !== "" && (
        <AppText color="textSecondary">{description}</AppText>
      )}
      {plant && product.category === "seeds" && (
        <SowingTag size="large" plant={plant} />
      )}
      {plant && <PlantCare plant={plant} />}
      <DeliveryCard currency={product.currency} />
    </HeroScreen>
  );
}
