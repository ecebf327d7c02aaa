import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { OrderRow } from "@/components/shop/OrderRow";
import { SearchableList } from "@/components/staff/SearchableList";
import { ChipRow, SkeletonList, StatusView } from "@/components/ui";
import { SERVER_SEARCH_DELAY_MS } from "@/helpers/shop/filters";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { useAppDispatch } from "@/hooks/useAppStore";
import { CONSOLE_POLLING } from "@/store/shop/consoleApi";
import { shopApi, useGetOrdersInfiniteQuery } from "@/store/shop/shopApi";
import {
  getLocalizedField,
  getOrderQueryKey,
  type Order,
  ORDER_STATUSES,
  type OrderStatus,
} from "@gharsa/domain";

import { DaySummaryCard } from "./DaySummaryCard";
import { StatusChip } from "./StatusChip";

export function OrderList(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const language = useLanguage();
  const search = useSearchQuery(SERVER_SEARCH_DELAY_MS);
  const { query } = search;
  const [status, setStatus] = useState<OrderStatus>("placed");
  const isSearching = query !== "";
  const ordersQuery = useGetOrdersInfiniteQuery(
    isSearching ? { searchKey: getOrderQueryKey(query) } : { status },
    CONSOLE_POLLING
  );

  /** The tag also covers the summary and the counts. */
  function refetchAll(): Promise<unknown> {
    dispatch(shopApi.util.invalidateTags(["Order"]));
    return ordersQuery.refetch();
  }

  function formatDestination(order: Order): string {
    const city = getLocalizedField(order, "city", language);
    return order.phone ? `${city} · ${isolateLeftToRight(order.phone)}` : city;
  }

  return (
    <SearchableList
      search={search}
      searchLabel={t("shop.console.orders.search")}
      noResultsMessage={t("shop.console.orders.noResultsMessage")}
      isSearchLeftToRight
      query={{ ...ordersQuery, refetch: refetchAll }}
      items={ordersQuery.currentData?.pages.flat()}
      keyExtractor={({ id }) => id}
      renderItem={({ item: order }) => (
        <OrderRow
          order={order}
          title={order.name || t("shop.console.order.deletedBuyer")}
          subtitle={formatDestination(order)}
          onPress={() => navigation.navigate("StaffOrder", { order })}
        />
      )}
      skeleton={<SkeletonList heights={[146, 146]} />}
      header={
        <>
          <DaySummaryCard />
          <ChipRow>
            {ORDER_STATUSES.map((option) => (
              <StatusChip
                key={option}
                status={option}
                isSelected={option === status}
                onPress={() => setStatus(option)}
              />
            ))}
          </ChipRow>
        </>
      }
      emptyState={
        <StatusView
          size="compact"
          title={t("shop.console.orders.emptyTitle")}
          message={t("shop.console.orders.emptyMessage")}
        />
      }
    />
  );
}
