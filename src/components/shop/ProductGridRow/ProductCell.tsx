import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable, AppText, Card, Icon } from "@/components/ui";
import { formatMoney } from "@/helpers/shop/formatShop";
import { useAddToCart } from "@/hooks/shop/useAddToCart";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCartQuantity } from "@/store/shop/cartSlice";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import {
  getLocalizedField,
  LOW_STOCK_THRESHOLD,
  type Product,
} from "@gharsa/domain";

import { ProductPicture } from "../ProductPicture";
import { StockTag } from "../StockTag";

import { useStyles } from "./styles";

export const ProductCell = memo(function ProductCell({
  product,
}: {
  product: Product;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const addProduct = useAddToCart();
  const name = getLocalizedField(product, "name", useLanguage());
  const cartQuantity = useAppSelector((state) =>
    selectCartQuantity(state, product.id)
  );
  const isSoldOut = product.stock === 0;

  return (
    <Card style={styles.cell}>
      <AppPressable
        onPress={() => navigation.navigate("Product", { product })}
        style={styles.link}
      >
        <ProductPicture
          product={product}
          photoUrl={product.photos[0]}
          style={[styles.picture, isSoldOut && styles.soldOutPicture]}
        />
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        <View style={styles.priceRow}>
          <AppText
            variant="labelStrong"
            color={isSoldOut ? "textSecondary" : "primary"}
          >
            {formatMoney(t, product.priceMinor, product.currency)}
          </AppText>
        </View>
        {product.stock <= LOW_STOCK_THRESHOLD && (
          <View style={styles.stockTag}>
            <StockTag stock={product.stock} />
          </View>
        )}
      </AppPressable>
      {!isSoldOut && (
        <AppPressable
          aria-label={t("shop.product.addNamed", { name })}
          onPress={() => addProduct({ product, qty: 1 })}
          style={styles.addButton}
        >
          <View style={styles.addDisc}>
            {cartQuantity > 0 ? (
              <AppText
                variant="labelStrong"
                color="onPrimary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {cartQuantity}
              </AppText>
            ) : (
              <Icon name="add" color="onPrimary" />
            )}
          </View>
        </AppPressable>
      )}
    </Card>
  );
});
