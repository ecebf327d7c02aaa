import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui";
import { isOrderAborted, type Order, type OrderStatus } from "@gharsa/domain";

import { ORDER_STATUS_STYLES } from "../orderStatusStyles";

import { useStyles } from "./styles";

interface OrderStepMarkerProps {
  order: Order;
  step: OrderStatus;
}

/** A tick for a past step; otherwise the step's icon, filled if it is current. */
export function OrderStepMarker({
  order,
  step,
}: OrderStepMarkerProps): ReactNode {
  const styles = useStyles();
  const isReached = order.history.some(({ status }) => status === step);
  const isPast = isReached && step !== order.status;

  return (
    <View
      style={[
        styles.marker,
        isReached && styles.reached,
        isOrderAborted(step) && styles[step],
      ]}
    >
      <Icon
        name={isPast ? "checkmark" : ORDER_STATUS_STYLES[step].icon}
        size={17}
        color={isReached ? "onPrimary" : "textSecondary"}
      />
    </View>
  );
}
