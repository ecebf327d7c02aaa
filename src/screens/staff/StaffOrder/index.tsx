import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import type { MainScreenProps } from "@/components/navigation/types";
import { OrderReceipt } from "@/components/shop/OrderReceipt";
import { OrderRecipient } from "@/components/shop/OrderRecipient";
import { OrderStatusCard } from "@/components/shop/OrderStatusCard";
import { OrderTimeline } from "@/components/shop/OrderTimeline";
import { OfflineNotice, Screen, ScreenContent } from "@/components/ui";
import { formatOrderNumber } from "@/helpers/shop/formatShop";
import { useCurrentOrder } from "@/hooks/shop/useCurrentOrder";
import { useInstantFormatter } from "@/hooks/shop/useInstantFormatter";

import { ContactLinks } from "./ContactLinks";
import { OrderActions } from "./OrderActions";

export function StaffOrderScreen({
  navigation,
  route: { params },
}: MainScreenProps<"StaffOrder">): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const { order, refreshOrder } = useCurrentOrder(params.order);
  const number = formatOrderNumber(order.number);

  return (
    <Screen>
      <TopBar title={t("shop.order.title", { number })} />
      <ScreenContent
        onRefresh={refreshOrder}
        footer={
          <OrderActions
            order={order}
            onChanged={(changedOrder) =>
              navigation.setParams({ order: changedOrder })
            }
          />
        }
      >
        <OfflineNotice message={t("shop.order.offline")} />
        <OrderStatusCard
          order={order}
          title={t(`shop.console.order.headlines.${order.status}`)}
          message={formatInstant(order.statusChangedAt)}
          cashLabel={t("shop.console.cash.due")}
        />
        {order.userId !== null && (
          <OrderRecipient order={order}>
            <ContactLinks order={order} />
          </OrderRecipient>
        )}
        <OrderReceipt order={order} />
        <OrderTimeline order={order} showsActors />
      </ScreenContent>
    </Screen>
  );
}
