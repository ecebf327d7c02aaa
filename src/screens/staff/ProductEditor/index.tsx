import { type ReactNode, useMemo } from "react";

import type { MainScreenProps } from "@/components/navigation/types";
import { useCurrentProduct } from "@/hooks/shop/useCurrentProduct";
import { type Product, productFieldsSchema } from "@gharsa/domain";

import { ProductForm } from "./ProductForm";

/** Refetches the product, so that a stale list causes no edit conflict. */
function ExistingProductForm({
  knownProduct,
}: {
  knownProduct: Product;
}): ReactNode {
  const { product } = useCurrentProduct(knownProduct);
  const fields = useMemo(() => productFieldsSchema.parse(product), [product]);
  return <ProductForm product={fields} defaultCurrency={product.currency} />;
}

export function ProductEditorScreen({
  route: {
    params: { product, currency },
  },
}: MainScreenProps<"ProductEditor">): ReactNode {
  return product ? (
    <ExistingProductForm knownProduct={product} />
  ) : (
    <ProductForm product={null} defaultCurrency={currency} />
  );
}
