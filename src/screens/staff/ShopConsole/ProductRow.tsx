import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { ProductPicture } from "@/components/shop/ProductPicture";
import {
  AppPressable,
  AppText,
  Card,
  ListRow,
  TONE_COLORS,
} from "@/components/ui";
import { formatMoney } from "@/helpers/shop/formatShop";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { usePalette } from "@/theme";
import {
  getLocalizedField,
  LOW_STOCK_THRESHOLD,
  type Product,
} from "@gharsa/domain";

import { useStyles } from "./styles";

/** With less room for the picture and the name, the stock wraps under them. */
const MIN_LABEL_WIDTH = 190;

export function ProductRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const name = getLocalizedField(product, "name", useLanguage());
  const { active, currency, stock } = product;
  const price = formatMoney(t, product.priceMinor, currency);
  const { background, content } =
    TONE_COLORS[stock <= LOW_STOCK_THRESHOLD ? "warning" : "primary"];

  return (
    <Card isList style={styles.productRow}>
      <View
        style={[
          styles.productLabel,
          { flexBasis: MIN_LABEL_WIDTH * fontScale },
        ]}
      >
        <ListRow
          leading={
            <ProductPicture product={product} photoUrl={product.photos[0]} />
          }
          title={name}
          subtitle={
            active ? price : `${t("shop.console.products.inactive")} · ${price}`
          }
          trailing={null}
          onPress={() =>
            navigation.navigate("ProductEditor", { product, currency })
          }
        />
      </View>
      <AppPressable
        aria-label={t("shop.console.products.adjustStock", { name, stock })}
        onPress={() => navigation.navigate("StockAdjustment", { product })}
        style={[styles.stockButton, { backgroundColor: palette[background] }]}
      >
        <AppText variant="subheading" color={content} isCentered>
          {stock}
        </AppText>
        <AppText variant="micro" color={content} isCentered>
          {t(stock === 0 ? "shop.soldOut" : "shop.console.products.stock")}
        </AppText>
      </AppPressable>
    </Card>
  );
}
