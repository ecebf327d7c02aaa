import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CatalogPlantRow } from "@/components/catalog/CatalogPlantRow";
import { HeroScreen } from "@/components/navigation/HeroScreen";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { CartButton } from "@/components/shop/CartButton";
import { StockTag } from "@/components/shop/StockTag";
import { AppText, Card, ListRow, OfflineNotice } from "@/components/ui";
import { formatDeliveryFee, formatMoney } from "@/helpers/shop/formatShop";
import { useCurrentProduct } from "@/hooks/shop/useCurrentProduct";
import { useDeliveryCities } from "@/hooks/shop/useDeliveryCities";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlantsById } from "@/store/catalog/catalogSlice";
import { getLocalizedField } from "@gharsa/domain";

import { AddToCartBar } from "./AddToCartBar";
import { ProductGallery } from "./ProductGallery";
import { useStyles } from "./styles";

export function ProductScreen({
  navigation,
  route: { params },
}: TabStackScreenProps<"Product">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { homeCity, homeCityName } = useDeliveryCities();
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
      {plant && (
        <Card isList>
          <CatalogPlantRow
            plant={plant}
            subtitle={t("shop.product.guide")}
            onPress={() =>
              navigation.navigate("CatalogPlant", { catalogPlantId: plant.id })
            }
          />
        </Card>
      )}
      <Card isList>
        <ListRow
          icon="cash-outline"
          title={t("shop.cashOnDelivery")}
          subtitle={
            homeCity?.active
              ? t("shop.product.deliveryTo", {
                  city: homeCityName,
                  fee: formatDeliveryFee(
                    t,
                    homeCity.feeMinor,
                    homeCity.currency
                  ),
                })
              : t("shop.checkout.paymentHint")
          }
        />
      </Card>
    </HeroScreen>
  );
}
