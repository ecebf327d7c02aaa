export const OPEN_ORDER_STATUSES = [
  "placed",
  "confirmed",
  "out_for_delivery",
] as const;

/** The statuses of an order that reaches its buyer, in sequence. */
export const DELIVERY_STEPS = [...OPEN_ORDER_STATUSES, "delivered"] as const;

export const ORDER_STATUSES = [
  ...DELIVERY_STEPS,
  "refused",
  "cancelled",
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type NextOrderStatus = Exclude<OrderStatus, "placed">;
export type AbortedOrderStatus = Extract<OrderStatus, "refused" | "cancelled">;

/** An operator's valid changes, the usual one first. */
export const NEXT_ORDER_STATUSES: Record<OrderStatus, NextOrderStatus[]> = {
  placed: ["confirmed", "cancelled"],
  confirmed: ["out_for_delivery", "cancelled"],
  out_for_delivery: ["delivered", "refused", "cancelled"],
  delivered: [],
  refused: [],
  cancelled: [],
};

const STOCK_HOLDING_STATUSES: OrderStatus[] = [
  "confirmed",
  "out_for_delivery",
  "delivered",
];

export function isOrderOpen(status: OrderStatus): boolean {
  return NEXT_ORDER_STATUSES[status].length > 0;
}

export function isOrderAborted(
  status: OrderStatus
): status is AbortedOrderStatus {
  return status === "refused" || status === "cancelled";
}

/** The change of stock per ordered unit: -1 takes it, 1 returns it. */
export function getStockDeltaPerUnit(
  fromStatus: OrderStatus,
  toStatus: OrderStatus
): number {
  return (
    Number(STOCK_HOLDING_STATUSES.includes(fromStatus)) -
    Number(STOCK_HOLDING_STATUSES.includes(toStatus))
  );
}
