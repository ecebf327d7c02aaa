import { useGetOrderQuery } from "@/store/shop/shopApi";
import type { Order } from "@gharsa/domain";

interface CurrentOrder {
  order: Order;
  refreshOrder: () => Promise<unknown>;
}

/** The later of `knownOrder`, which a list has loaded, and the server's copy. */
export function useCurrentOrder(knownOrder: Order): CurrentOrder {
  const { currentData, refetch } = useGetOrderQuery(knownOrder.id);
  const isFetchedCurrent =
    currentData && currentData.history.length >= knownOrder.history.length;
  return {
    order: isFetchedCurrent ? currentData : knownOrder,
    refreshOrder: refetch,
  };
}
