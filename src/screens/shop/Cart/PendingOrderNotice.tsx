import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { formatOrderNumber } from "@/helpers/shop/formatShop";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectPendingOrderId } from "@/store/shop/cartSlice";
import { useGetOpenOrdersQuery } from "@/store/shop/shopApi";

/** Points out an order that was placed although its response was lost. */
export function PendingOrderNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingOrderId = useAppSelector(selectPendingOrderId);
  const { data: openOrders } = useGetOpenOrdersQuery();
  const order = openOrders?.find(({ id }) => id === pendingOrderId);
  if (!order) return null;

  return (
    <Notice
      tone="primary"
      icon="checkmark-circle"
      message={t("shop.cart.alreadyOrdered", {
        number: formatOrderNumber(order.number),
      })}
      action={{
        label: t("shop.cart.viewOrder"),
        onPress: () => navigation.navigate("Order", { order }),
      }}
    />
  );
}
