import { type ReactNode, useState } from "react";

import type { MainScreenProps } from "@/components/navigation/types";
import { useServices } from "@/context/ServicesContext";
import { useCurrentProduct } from "@/hooks/shop/useCurrentProduct";
import {
  formatAmount,
  type Product,
  type ProductFormInput,
} from "@gharsa/domain";

import { ProductForm } from "./ProductForm";

const NEW_PRODUCT_VALUES: Omit<ProductFormInput, "id" | "currency"> = {
  nameAr: "",
  nameEn: "",
  descriptionAr: "",
  descriptionEn: "",
  category: "seeds",
  catalogPlantId: null,
  amount: "",
  initialStock: "",
  photos: [],
  active: true,
};

/** A save writes every field, so a stale copy would undo a newer price. */
function ExistingProductForm({
  knownProduct,
}: {
  knownProduct: Product;
}): ReactNode {
  const { product } = useCurrentProduct(knownProduct);
  const amount = formatAmount(product.priceMinor, product.currency);
  return <ProductForm values={{ ...product, amount, initialStock: "0" }} />;
}

export function ProductEditorScreen({
  route: {
    params: { product, currency },
  },
}: MainScreenProps<"ProductEditor">): ReactNode {
  const [newId] = useState(useServices().createUuid);

  return product ? (
    <ExistingProductForm knownProduct={product} />
  ) : (
    <ProductForm
      isNew
      values={{ ...NEW_PRODUCT_VALUES, id: newId, currency }}
    />
  );
}
