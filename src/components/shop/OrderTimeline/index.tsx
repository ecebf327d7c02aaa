import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { useInstantFormatter } from "@/hooks/shop/useInstantFormatter";
import {
  DELIVERY_STEPS,
  isOrderOpen,
  type Order,
  type OrderStatusChange,
} from "@gharsa/domain";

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
  const steps = isOrderOpen(order.status)
    ? DELIVERY_STEPS
    : order.history.map(({ status }) => status);

  function formatChange({ at, operator }: OrderStatusChange): string {
    if (!showsActors) return formatInstant(at);
    const actorName = operator
      ? (operator.name ?? t("shop.console.order.byOperator"))
      : t("shop.console.order.byBuyer");
    return `${formatInstant(at)} · ${actorName}`;
  }

  return (
    <View>
      {steps.map((step, index) => {
        const change = order.history[index];
        const status = t(`shop.statuses.${step}`);
        return (
          <View
            key={step}
            accessible
            aria-label={
              change ? undefined : t("shop.order.pendingStep", { status })
            }
            style={styles.step}
          >
            <View style={styles.rail}>
              <OrderStepMarker order={order} step={step} />
              {index < steps.length - 1 && (
                <View
                  style={[
                    styles.connector,
                    index + 1 < order.history.length && styles.reachedConnector,
                  ]}
                />
              )}
            </View>
            <View style={styles.texts}>
              <AppText
                variant="label"
                color={change ? "text" : "textSecondary"}
              >
                {status}
              </AppText>
              {change && (
                <AppText variant="caption" color="textSecondary">
                  {formatChange(change)}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
