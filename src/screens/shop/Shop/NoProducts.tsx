import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, NoResultsView, StatusView } from "@/components/ui";
import type { ProductCategory } from "@gharsa/domain";

interface NoProductsProps {
  query: string;
  category: ProductCategory | "all";
  onClearQuery: () => void;
  onClearCategory: () => void;
}

/** Clears `category` before `query`, which may match in another category. */
export function NoProducts({
  query,
  category,
  onClearQuery,
  onClearCategory,
}: NoProductsProps): ReactNode {
  const { t } = useTranslation();

  if (query === "") {
    return (
      <StatusView
        size="compact"
        title={t("shop.empty.title")}
        message={t("shop.empty.message")}
      >
        {category !== "all" && (
          <Button
            variant="secondary"
            size="compact"
            label={t("shop.showAll")}
            onPress={onClearCategory}
          />
        )}
      </StatusView>
    );
  }
  return category === "all" ? (
    <NoResultsView
      title={t("shop.noResults.title", { query })}
      message={t("shop.noResults.message")}
      clearLabel={t("shop.showAll")}
      onClear={onClearQuery}
    />
  ) : (
    <NoResultsView
      title={t("shop.noCategoryResults.title", {
        query,
        category: t(`shop.categories.${category}`),
      })}
      message={t("shop.noCategoryResults.message")}
      clearLabel={t("shop.noCategoryResults.action")}
      onClear={onClearCategory}
    />
  );
}
