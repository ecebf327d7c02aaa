import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { NoSearchResults } from "@/components/shop/NoSearchResults";
import { ConsoleSearchField } from "@/components/staff/ConsoleScreen";
import {
  Chip,
  ChipRow,
  QueryList,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import { SERVER_SEARCH_DELAY_MS } from "@/helpers/shop/filters";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { useGetProductsInfiniteQuery } from "@/store/shop/shopApi";
import { getProductQueryTerms, LOW_STOCK_THRESHOLD } from "@gharsa/domain";

import { ProductRow } from "./ProductRow";

const STOCK_FILTERS = ["all", "lowStock"] as const;

export function ProductList(): ReactNode {
  const { t } = useTranslation();
  const { text, query, setText } = useSearchQuery(SERVER_SEARCH_DELAY_MS);
  const [filter, setFilter] = useState<(typeof STOCK_FILTERS)[number]>("all");
  const isSearching = query !== "";
  const productsQuery = useGetProductsInfiniteQuery(
    filter === "lowStock" && !isSearching
      ? { active: true, isLowStock: true }
      : { searchTerms: getProductQueryTerms(query) }
  );

  return (
    <>
      <ConsoleSearchField
        label={t("shop.console.products.search")}
        value={text}
        onChangeText={setText}
      />
      <QueryList
        // A new query starts at the top.
        key={query}
        query={productsQuery}
        items={productsQuery.currentData?.pages.flat()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProductRow product={item} />}
        skeleton={<SkeletonList heights={[80, 80, 80, 80, 80]} />}
        header={
          !isSearching && (
            <ChipRow>
              {STOCK_FILTERS.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  label={t(`shop.console.products.${option}.label`)}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipRow>
          )
        }
        emptyState={
          isSearching ? (
            <NoSearchResults query={query} onClear={() => setText("")} />
          ) : (
            <StatusView
              size="compact"
              title={t(`shop.console.products.${filter}.emptyTitle`)}
              message={t(`shop.console.products.${filter}.emptyMessage`, {
                threshold: LOW_STOCK_THRESHOLD,
              })}
            />
          )
        }
      />
    </>
  );
}
