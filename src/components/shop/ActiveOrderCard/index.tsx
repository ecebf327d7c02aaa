import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable, AppText, Button, Card } from "@/components/ui";
import { formatMoney } from "@/helpers/shop/formatShop";
import type { Order } from "@gharsa/domain";

import { OrderStepRow } from "../OrderStepRow";

import { styles } from "./styles";

/** Shows the open order that is nearest to its delivery, if there is one. */
export function ActiveOrderCard({ orders }: { orders: Order[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [order] = [...orders].sort(
    (first, second) => second.history.length - first.history.length
  );
  if (!order) return null;

  return (
    <Card style={styles.card}>
      <AppPressable
        onPress={() => navigation.navigate("Order", { order })}
        style={styles.order}
      >
        <View style={styles.texts}>
          <AppText variant="bodyStrong">
            {t(`shop.headlines.${order.status}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t("shop.order.cashReady", {
              total: formatMoney(t, order.totalMinor, order.currency),
            })}
          </AppText>
        </View>
        <OrderStepRow order={order} />
      </AppPressable>
      {orders.length > 1 && (
        <Button
          variant="text"
          size="compact"
          label={t("shop.orders.allActive", { orderCount: orders.length })}
          onPress={() => navigation.navigate("MyOrders")}
          style={styles.allOrdersButton}
        />
      )}
    </Card>
  );
}
