import {
  DELIVERY_STEPS,
  isOrderOpen,
  type Order,
  type OrderStatus,
} from "@gharsa/domain";

/** The statuses that `order` has had and, if it is open, those still to come. */
export function listOrderSteps(order: Order): readonly OrderStatus[] {
  return isOrderOpen(order.status)
    ? DELIVERY_STEPS
    : order.history.map(({ status }) => status);
}
