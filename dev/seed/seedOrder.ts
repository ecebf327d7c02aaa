import type { Firestore } from "firebase-admin/firestore";

import {
  COLLECTION_PATHS,
  type DeliveryDetails,
  HOUR_MS,
  type NextOrderStatus,
  type Order,
  type OrderStatus,
} from "@gharsa/domain";

import { changeOrderStatus } from "../../functions/src/shop/changeOrderStatus";
import { placeOrder } from "../../functions/src/shop/placeOrder";
import { getProductRef } from "../../functions/src/shop/shopDocuments";

export const SAMPLE_OPERATOR = {
  role: "operator",
  uid: "test-store",
  name: "Karim",
} as const;
const STEP_DURATION_MS = 1.4 * HOUR_MS;

const STATUS_CHANGES: Record<OrderStatus, NextOrderStatus[]> = {
  placed: [],
  confirmed: ["confirmed"],
  out_for_delivery: ["confirmed", "out_for_delivery"],
  delivered: ["confirmed", "out_for_delivery", "delivered"],
  refused: ["confirmed", "out_for_delivery", "refused"],
  cancelled: ["cancelled"],
};

export interface SampleOrder {
  buyer: DeliveryDetails & { uid: string };
  /** By product id. */
  quantities: Record<string, number>;
  status: OrderStatus;
  /** Since the order reached `status`. */
  ageHours: number;
}

/** Runs the server's own handlers on a back-dated clock. */
export async function seedOrder(
  firestore: Firestore,
  orderId: string,
  { buyer: { uid, ...details }, quantities, status, ageHours }: SampleOrder
): Promise<Order> {
  const changes = STATUS_CHANGES[status];
  let now = Date.now() - ageHours * HOUR_MS - changes.length * STEP_DURATION_MS;
  const dependencies = { firestore, getCurrentTime: () => Math.round(now) };

  const items = Object.entries(quantities).map(([productId, qty]) => ({
    productId,
    qty,
  }));
  const cities = firestore.collection(COLLECTION_PATHS.deliveryCities);
  const city = await cities.doc(details.cityId).get();
  let expectedTotalMinor: number = city.get("feeMinor");
  for (const { productId, qty } of items) {
    const product = await getProductRef(firestore, productId).get();
    expectedTotalMinor += product.get("priceMinor") * qty;
  }

  let order = await placeOrder(
    dependencies,
    { ...details, orderId, items, expectedTotalMinor, expectedCurrency: "EGP" },
    uid
  );
  for (const nextStatus of changes) {
    now += STEP_DURATION_MS;
    const request = {
      orderId,
      expectedStatus: order.status,
      status: nextStatus,
      cashCollectedMinor: nextStatus === "delivered" ? order.totalMinor : null,
    };
    order = await changeOrderStatus(dependencies, request, SAMPLE_OPERATOR);
  }
  return order;
}
