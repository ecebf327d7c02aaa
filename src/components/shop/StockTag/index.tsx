import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/ui";
import { LOW_STOCK_THRESHOLD } from "@gharsa/domain";

interface StockTagProps {
  stock: number;
  size?: "small" | "large";
}

export function StockTag({ stock, size }: StockTagProps): ReactNode {
  const { t } = useTranslation();
  if (stock === 0) return <Tag size={size} label={t("shop.soldOut")} />;

  return stock <= LOW_STOCK_THRESHOLD ? (
    <Tag
      size={size}
      tone="warning"
      label={t("shop.lowStock", { count: stock })}
    />
  ) : (
    <Tag
      size={size}
      tone="primary"
      icon="checkmark-circle"
      label={t("shop.product.inStock")}
    />
  );
}
