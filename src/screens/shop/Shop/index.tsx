import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TabHeader } from "@/components/navigation/TabHeader";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { ActiveOrderCard } from "@/components/shop/ActiveOrderCard";
import { CartButton } from "@/components/shop/CartButton";
import { ProductGridRow } from "@/components/shop/ProductGridRow";
import {
  IconButton,
  QueryList,
  RadioChips,
  Screen,
  SearchField,
} from "@/components/ui";
import { SERVER_SEARCH_DELAY_MS } from "@/helpers/shop/filters";
import { useGridRows } from "@/hooks/catalog/useGridRows";
import { useDeliveryCities } from "@/hooks/shop/useDeliveryCities";
import { useRefetchOnReturn } from "@/hooks/shop/useRefetchOnReturn";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import {
  useGetOpenOrdersQuery,
  useGetProductsInfiniteQuery,
} from "@/store/shop/shopApi";
import { getProductQueryTerms, PRODUCT_CATEGORIES } from "@gharsa/domain";

import { NoProducts } from "./NoProducts";
import { ProductGridSkeleton } from "./ProductGridSkeleton";
import { styles } from "./styles";

const CATEGORY_OPTIONS = ["all", ...PRODUCT_CATEGORIES] as const;

export function ShopScreen({
  navigation,
}: TabStackScreenProps<"Shop">): ReactNode {
  const { t } = useTranslation();
  const { text, query, setText } = useSearchQuery(SERVER_SEARCH_DELAY_MS);
  const [category, setCategory] =
    useState<(typeof CATEGORY_OPTIONS)[number]>("all");
  const { homeCity, homeCityName } = useDeliveryCities();
  const ordersQuery = useGetOpenOrdersQuery();
  const productsQuery = useGetProductsInfiniteQuery({
    active: true,
    category: category === "all" ? undefined : category,
    searchTerms: getProductQueryTerms(query),
  });
  const pages = productsQuery.currentData?.pages;
  const products = useMemo(() => pages?.flat() ?? [], [pages]);
  const rows = useGridRows(products);
  useRefetchOnReturn(ordersQuery.refetch);

  function refetchAll(): Promise<unknown> {
    return Promise.all([productsQuery.refetch(), ordersQuery.refetch()]);
  }

  return (
    <Screen>
      <TabHeader
        caption={
          homeCity?.active
            ? t("shop.captionWithCity", { city: homeCityName })
            : t("shop.cashOnDelivery")
        }
        title={t("shop.title")}
      >
        <IconButton
          icon="receipt-outline"
          label={t("shop.orders.title")}
          onPress={() => navigation.navigate("MyOrders")}
        />
        <CartButton />
      </TabHeader>
      <View style={styles.search}>
        <SearchField
          label={t("shop.search")}
          value={text}
          onChangeText={setText}
        />
      </View>
      <QueryList
        scrollResetKey={query}
        query={{ ...productsQuery, refetch: refetchAll }}
        items={pages && rows}
        renderItem={({ item }) => <ProductGridRow products={item} />}
        skeleton={<ProductGridSkeleton />}
        header={
          <>
            {query === "" && (
              <ActiveOrderCard orders={ordersQuery.data ?? []} />
            )}
            <RadioChips
              options={CATEGORY_OPTIONS}
              formatOption={(option) => t(`shop.categories.${option}`)}
              value={category}
              onChange={setCategory}
            />
          </>
        }
        emptyState={
          <NoProducts
            query={query}
            category={category}
            onClearQuery={() => setText("")}
            onClearCategory={() => setCategory("all")}
          />
        }
      />
    </Screen>
  );
}
