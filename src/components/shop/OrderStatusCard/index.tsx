import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card } from "@/components/ui";
import { formatMoney } from "@/helpers/shop/formatShop";
import { isOrderAborted, isOrderOpen, type Order } from "@gharsa/domain";

import { OrderProgress } from "./OrderProgress";
import { useStyles } from "./styles";

interface OrderStatusCardProps {
  order: Order;
  title: string;
  message: string;
  /** Says what to do with the total. Shown only while the order is open. */
  cashLabel: string;
  picture?: ReactNode;
}

export function OrderStatusCard({
  order,
  title,
  message,
  cashLabel,
  picture,
}: OrderStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status } = order;
  const totalText = formatMoney(t, order.totalMinor, order.currency);

  return (
    <Card style={styles.card}>
      <View style={[styles.header, isOrderAborted(status) && styles[status]]}>
        <View style={styles.headerTexts}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="bodySmall">{message}</AppText>
        </View>
        {picture}
      </View>
      <OrderProgress order={order} />
      {isOrderOpen(status) && (
        <View
          accessible
          aria-label={`${cashLabel}: ${totalText}`}
          style={styles.cash}
        >
          <AppText variant="label" color="heroHighlight">
            {cashLabel}
          </AppText>
          <AppText variant="heading" color="onHero">
            {totalText}
          </AppText>
        </View>
      )}
    </Card>
  );
}
