import { useGetProductsByIdQuery } from "@/store/shop/shopApi";
import type { Product } from "@gharsa/domain";

interface CurrentProduct {
  product: Product;
  refreshProduct: () => Promise<unknown>;
}

/** `knownProduct`, which a list has loaded, until the server's copy arrives. */
export function useCurrentProduct(knownProduct: Product): CurrentProduct {
  const { currentData, refetch } = useGetProductsByIdQuery([knownProduct.id]);
  return { product: currentData?.[0] ?? knownProduct, refreshProduct: refetch };
}
