import { selectCartLines } from "@/store/shop/cartSlice";
import { useGetProductsByIdQuery } from "@/store/shop/shopApi";
import { type CartReview, reviewCart } from "@gharsa/domain";

import { useAppSelector } from "../useAppStore";

interface LiveCartReview extends CartReview {
  refreshProducts: () => Promise<unknown>;
}

/** The cart against the server's products; as it was saved, until they load. */
export function useCartReview(): LiveCartReview {
  const savedLines = useAppSelector(selectCartLines);
  const savedProducts = savedLines.map(({ product }) => product);
  const isEmpty = savedLines.length === 0;
  const {
    data: lastFetchedProducts = [],
    currentData,
    refetch,
  } = useGetProductsByIdQuery(
    savedProducts.map(({ id }) => id),
    { skip: isEmpty }
  );
  // Removing a line starts a new query, which must not hide the known changes.
  const products = currentData ?? [...lastFetchedProducts, ...savedProducts];

  return {
    ...reviewCart(savedLines, products),
    refreshProducts: async () => (isEmpty ? undefined : refetch()),
  };
}
