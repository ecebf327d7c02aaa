import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { OrderReceipt } from "@/components/shop/OrderReceipt";
import { OrderRecipient } from "@/components/shop/OrderRecipient";
import { OrderTimeline } from "@/components/shop/OrderTimeline";
import {
  AppText,
  Card,
  OfflineNotice,
  Screen,
  ScreenContent,
} from "@/components/ui";
import { formatMoney, formatOrderNumber } from "@/helpers/shop/formatShop";
import { useCurrentOrder } from "@/hooks/shop/useCurrentOrder";
import { useRefetchOnReturn } from "@/hooks/shop/useRefetchOnReturn";
import { isOrderOpen } from "@gharsa/domain";

import { AddToGardenButton } from "./AddToGardenButton";
import { CancelOrderButton } from "./CancelOrderButton";
import { ReorderButton } from "./ReorderButton";

export function OrderScreen({
  navigation,
  route: { params },
}: TabStackScreenProps<"Order">): ReactNode {
  const { t } = useTranslation();
  const { order, refreshOrder } = useCurrentOrder(params.order);
  const isOpen = isOrderOpen(order.status);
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
        footer={!isOpen && <ReorderButton order={order} />}
      >
        <OfflineNotice message={t("shop.order.offline")} />
        <Card>
          <View>
            <AppText role="heading" variant="heading">
              {t(`shop.headlines.${order.status}`)}
            </AppText>
            {isOpen && (
              <AppText color="textSecondary">
                {t("shop.order.cashReady", {
                  total: formatMoney(t, order.totalMinor, order.currency),
                })}
              </AppText>
            )}
          </View>
          <OrderTimeline order={order} />
          <CancelOrderButton
            order={order}
            onCancelled={(cancelledOrder) =>
              navigation.setParams({ order: cancelledOrder })
            }
          />
        </Card>
        <OrderReceipt
          order={order}
          renderItemAction={(item) =>
            order.status === "delivered" && <AddToGardenButton item={item} />
          }
        />
        <OrderRecipient order={order} />
      </ScreenContent>
    </Screen>
  );
}
