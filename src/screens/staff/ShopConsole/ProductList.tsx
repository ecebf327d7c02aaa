import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchableList } from "@/components/staff/SearchableList";
import { RadioChips, SkeletonList, StatusView } from "@/components/ui";
import { SERVER_SEARCH_DELAY_MS } from "@/helpers/shop/filters";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { useGetProductsInfiniteQuery } from "@/store/shop/shopApi";
import { getProductQueryTerms, LOW_STOCK_THRESHOLD } from "@gharsa/domain";

import { ProductRow } from "./ProductRow";

const STOCK_FILTERS = ["all", "lowStock"] as const;

export function ProductList(): ReactNode {
  const { t } = useTranslation();
  const search = useSearchQuery(SERVER_SEARCH_DELAY_MS);
  const { query } = search;
  const [filter, setFilter] = useState<(typeof STOCK_FILTERS)[number]>("all");
  const isSearching = query !== "";
  const productsQuery = useGetProductsInfiniteQuery(
    filter === "lowStock" && !isSearching
      ? { active: true, isLowStock: true }
      : { searchTerms: getProductQueryTerms(query) }
  );

  return (
    <SearchableList
      search={search}
      searchLabel={t("shop.console.products.search")}
      query={productsQuery}
      items={productsQuery.currentData?.pages.flat()}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ProductRow product={item} />}
      skeleton={<SkeletonList heights={[80, 80, 80, 80, 80]} />}
      header={
        <RadioChips
          options={STOCK_FILTERS}
          formatOption={(option) => t(`shop.console.products.${option}.label`)}
          value={filter}
          onChange={setFilter}
        />
      }
      emptyState={
        <StatusView
          size="compact"
          title={t(`shop.console.products.${filter}.emptyTitle`)}
          message={t(`shop.console.products.${filter}.emptyMessage`, {
            threshold: LOW_STOCK_THRESHOLD,
          })}
        />
      }
    />
  );
}
