import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { listOrderSteps } from "@/helpers/shop/listOrderSteps";
import type { Order } from "@gharsa/domain";

import { OrderStepMarker } from "../OrderStepMarker";

import { useStyles } from "./styles";

export function OrderStepRow({ order }: { order: Order }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.steps}>
      {listOrderSteps(order).map((step, index) => (
        <Fragment key={step}>
          {index > 0 && (
            <View
              style={[
                styles.connector,
                index < order.history.length && styles.reachedConnector,
              ]}
            />
          )}
          <OrderStepMarker order={order} step={step} />
        </Fragment>
      ))}
    </View>
  );
}
