import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListSection } from "@/components/profile/ListSection";
import { AppText } from "@/components/ui";
import { formatDeliveryFee, formatMoney } from "@/helpers/shop/formatShop";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { getLocalizedField, type Order, type OrderItem } from "@gharsa/domain";

import { AmountRow } from "../AmountRow";
import { ProductPicture } from "../ProductPicture";

import { useStyles } from "./styles";

interface OrderReceiptProps {
  order: Order;
  renderItemAction?: (item: OrderItem) => ReactNode;
}

export function OrderReceipt({
  order: { items, currency, deliveryFeeMinor, totalMinor, cashCollectedMinor },
  renderItemAction,
}: OrderReceiptProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();

  return (
    <ListSection title={t("shop.receipt.title")}>
      {items.map((item) => (
        <View key={item.productId} style={styles.item}>
          <ProductPicture product={item} photoUrl={item.photoUrl} />
          <View style={styles.itemTexts}>
            <AppText variant="bodyStrong">
              {getLocalizedField(item, "name", language)}
            </AppText>
            <AmountRow
              label={t("shop.receipt.quantityAndPrice", {
                qty: item.qty,
                price: formatMoney(t, item.priceMinor, currency),
              })}
              amountText={formatMoney(t, item.priceMinor * item.qty, currency)}
            />
            {renderItemAction?.(item)}
          </View>
        </View>
      ))}
      <View style={styles.totals}>
        <AmountRow
          label={t("shop.receipt.delivery")}
          amountText={formatDeliveryFee(t, deliveryFeeMinor, currency)}
        />
        <AmountRow
          isTotal
          label={t("shop.receipt.total")}
          amountText={formatMoney(t, totalMinor, currency)}
        />
        {cashCollectedMinor !== null && (
          <AmountRow
            label={t("shop.receipt.cashCollected")}
            amountText={formatMoney(t, cashCollectedMinor, currency)}
          />
        )}
      </View>
    </ListSection>
  );
}
