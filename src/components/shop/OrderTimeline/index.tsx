import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListSection } from "@/components/profile/ListSection";
import { AppText } from "@/components/ui";
import { useInstantFormatter } from "@/hooks/shop/useInstantFormatter";
import type { Order, OrderStatusChange } from "@gharsa/domain";

import { OrderStepMarker } from "../OrderStepMarker";

import { useStyles } from "./styles";

interface OrderTimelineProps {
  order: Order;
  /** Names who made each change. */
  showsActors?: boolean;
}

export function OrderTimeline({
  order,
  showsActors = false,
}: OrderTimelineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatInstant = useInstantFormatter();

  function formatChange({ at, operator }: OrderStatusChange): string {
    if (!showsActors) return formatInstant(at);
    const actorName = operator
      ? (operator.name ?? t("shop.console.order.byOperator"))
      : t("shop.console.order.byBuyer");
    return `${formatInstant(at)} · ${actorName}`;
  }

  return (
    <ListSection title={t("shop.order.history")}>
      <View style={styles.steps}>
        {order.history.map((change) => (
          <View key={change.status} accessible style={styles.step}>
            <View style={styles.markerColumn}>
              <OrderStepMarker order={order} step={change.status} />
              {change.status !== order.status && (
                <View style={styles.connector} />
              )}
            </View>
            <View style={styles.texts}>
              <AppText variant="label">
                {t(`shop.statuses.${change.status}`)}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {formatChange(change)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </ListSection>
  );
}
