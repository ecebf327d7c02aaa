import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AmountRow } from "@/components/shop/AmountRow";
import { ProductPicture } from "@/components/shop/ProductPicture";
import { AppText, Card, Icon } from "@/components/ui";
import { formatDeliveryFee, formatMoney } from "@/helpers/shop/formatShop";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import {
  type CartLine,
  countUnits,
  type Currency,
  type DeliveryCity,
  getSubtotalMinor,
} from "@gharsa/domain";

import { useStyles } from "./styles";

/** As many as fit in one row at 320 points. */
const MAX_TILE_COUNT = 4;

interface OrderSummaryProps {
  lines: CartLine[];
  currency: Currency;
  city: DeliveryCity | undefined;
}

export function OrderSummary({
  lines,
  currency,
  city,
}: OrderSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const picturedLines =
    lines.length > MAX_TILE_COUNT ? lines.slice(0, MAX_TILE_COUNT - 1) : lines;
  const overflowCount = lines.length - picturedLines.length;

  return (
    <Card style={styles.summary}>
      <View style={styles.summaryBody}>
        <View aria-hidden style={styles.pictures}>
          {picturedLines.map(({ product }) => (
            <ProductPicture
              key={product.id}
              product={product}
              photoUrl={product.photos[0]}
            />
          ))}
          {overflowCount > 0 && (
            <View style={styles.overflowTile}>
              <AppText
                variant="subheading"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {isolateLeftToRight(`+${overflowCount}`)}
              </AppText>
            </View>
          )}
        </View>
        <AmountRow
          label={t("shop.unitCount", { count: countUnits(lines) })}
          amountText={formatMoney(t, getSubtotalMinor(lines), currency)}
        />
        <AmountRow
          label={t("shop.receipt.delivery")}
          amountText={
            city
              ? formatDeliveryFee(t, city.feeMinor, currency)
              : t("shop.checkout.feePending")
          }
        />
      </View>
      <View accessible style={styles.payment}>
        <Icon name="cash-outline" size={26} color="heroHighlight" />
        <View style={styles.paymentTexts}>
          <AppText variant="bodyStrong" color="onHero">
            {t("shop.cashOnDelivery")}
          </AppText>
          <AppText variant="caption" color="heroHighlight">
            {t("shop.checkout.paymentHint")}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
