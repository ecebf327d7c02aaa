import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { OrderReceipt } from "@/components/shop/OrderReceipt";
import { OrderRecipient } from "@/components/shop/OrderRecipient";
import { OrderStatusCard } from "@/components/shop/OrderStatusCard";
import { OrderTimeline } from "@/components/shop/OrderTimeline";
import {
  OfflineNotice,
  Rayhan,
  type RayhanPose,
  Screen,
  ScreenContent,
} from "@/components/ui";
import { formatOrderNumber } from "@/helpers/shop/formatShop";
import { useCurrentOrder } from "@/hooks/shop/useCurrentOrder";
import { useRefetchOnReturn } from "@/hooks/shop/useRefetchOnReturn";
import { SPACING } from "@/theme";
import { isOrderOpen, type OrderStatus } from "@gharsa/domain";

import { AddToGardenButton } from "./AddToGardenButton";
import { CancelOrderButton } from "./CancelOrderButton";
import { ReorderButton } from "./ReorderButton";

const STATUS_STYLE = { gap: SPACING.xs };

const RAYHAN_POSES: Record<OrderStatus, RayhanPose> = {
  placed: "idle",
  confirmed: "idle",
  out_for_delivery: "happy",
  delivered: "happy",
  refused: "concerned",
  cancelled: "concerned",
};

export function OrderScreen({
  navigation,
  route: { params },
}: TabStackScreenProps<"Order">): ReactNode {
  const { t } = useTranslation();
  const { order, refreshOrder } = useCurrentOrder(params.order);
  const { status } = order;
  useRefetchOnReturn(refreshOrder);

  return (
    <Screen>
      <TopBar
        title={t("shop.order.title", {
          number: formatOrderNumber(order.number),
        })}
      />
      <ScreenContent
        onRefresh={refreshOrder}
        footer={!isOrderOpen(status) && <ReorderButton order={order} />}
      >
        <OfflineNotice message={t("shop.order.offline")} />
        <View style={STATUS_STYLE}>
          <OrderStatusCard
            order={order}
            title={t(`shop.headlines.${status}`)}
            message={t(`shop.statusHints.${status}`)}
            cashLabel={t("shop.confirmation.cash")}
            picture={<Rayhan size={88} pose={RAYHAN_POSES[status]} />}
          />
          <CancelOrderButton
            order={order}
            onCancelled={(cancelledOrder) =>
              navigation.setParams({ order: cancelledOrder })
            }
          />
        </View>
        <OrderReceipt
          order={order}
          renderItemAction={(item) =>
            status === "delivered" && <AddToGardenButton item={item} />
          }
        />
        <OrderRecipient order={order} />
        <OrderTimeline order={order} />
      </ScreenContent>
    </Screen>
  );
}
