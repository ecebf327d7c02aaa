import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProductPicture } from "@/components/shop/ProductPicture";
import { AppText, Card, Icon } from "@/components/ui";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { getLocalizedField, type Product } from "@gharsa/domain";

import { useStyles } from "./styles";

interface StockPreviewProps {
  product: Product;
  adjustedStock: number;
}

export function StockPreview({
  product,
  adjustedStock,
}: StockPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getLocalizedField(product, "name", useLanguage());

  function renderFigure(label: string, stock: number): ReactNode {
    return (
      <View accessible aria-label={`${label}: ${stock}`} style={styles.figure}>
        <AppText variant="heading" color="onHero" isCentered>
          {isolateLeftToRight(String(stock))}
        </AppText>
        <AppText variant="caption" color="onHero" isCentered>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ProductPicture product={product} photoUrl={product.photos[0]} />
        <AppText variant="heading" color="onHero" style={styles.name}>
          {name}
        </AppText>
      </View>
      <View style={styles.row}>
        {renderFigure(t("shop.console.stock.current"), product.stock)}
        <Icon name="arrow-forward" color="heroHighlight" />
        {renderFigure(t("shop.console.stock.adjusted"), adjustedStock)}
      </View>
    </Card>
  );
}
