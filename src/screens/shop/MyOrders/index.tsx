import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { BrowseShopButton } from "@/components/shop/BrowseShopButton";
import { OrderRow } from "@/components/shop/OrderRow";
import { QueryList, Screen, SkeletonList, StatusView } from "@/components/ui";
import { useRefetchOnReturn } from "@/hooks/shop/useRefetchOnReturn";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectAccount } from "@/store/profile/profileSlice";
import { useGetOrdersInfiniteQuery } from "@/store/shop/shopApi";
import { countUnits, getLocalizedField } from "@gharsa/domain";

export function MyOrdersScreen({
  navigation,
}: TabStackScreenProps<"MyOrders">): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { uid } = useAppSelector(selectAccount);
  const query = useGetOrdersInfiniteQuery({ userId: uid });
  useRefetchOnReturn(query.refetch);

  return (
    <Screen>
      <TopBar title={t("shop.orders.title")} />
      <QueryList
        query={query}
        items={query.data?.pages.flat()}
        keyExtractor={({ id }) => id}
        renderItem={({ item: order }) => (
          <OrderRow
            order={order}
            title={order.items
              .map((item) => getLocalizedField(item, "name", language))
              .join(" · ")}
            subtitle={t("shop.unitCount", { count: countUnits(order.items) })}
            onPress={() => navigation.navigate("Order", { order })}
          />
        )}
        skeleton={<SkeletonList heights={[146, 146, 146]} />}
        emptyState={
          <StatusView
            title={t("shop.orders.emptyTitle")}
            message={t("shop.orders.emptyMessage")}
          >
            <BrowseShopButton />
          </StatusView>
        }
      />
    </Screen>
  );
}
