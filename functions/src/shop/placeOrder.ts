import type { Firestore, Transaction } from "firebase-admin/firestore";

import {
  buildOrderSearchKeys,
  COLLECTION_PATHS,
  deliveryCitySchema,
  deliveryDetailsSchema,
  isOrderOpen,
  MAX_OPEN_ORDERS,
  OPEN_ORDER_STATUSES,
  type Order,
  type ShopRequest,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import { parseDocument } from "../documents/parseDocument";

import { readLines } from "./orderLines";
import { priceOrder } from "./priceOrder";
import { reserveOrderNumber } from "./reserveOrderNumber";
import { getOrderRef, readOrder, type ShopDependencies } from "./shopDocuments";

type OrderRequest = ShopRequest<"placeOrder">;

const DELIVERY_FIELDS = deliveryDetailsSchema.keyof().options;

/** Ignores the total, because a price can change between two attempts. */
function hasSameContent(order: Order, request: OrderRequest): boolean {
  return (
    DELIVERY_FIELDS.every((field) => order[field] === request[field]) &&
    order.items.length === request.items.length &&
    request.items.every(({ productId, qty }) =>
      order.items.some(
        (item) => item.productId === productId && item.qty === qty
      )
    )
  );
}

/** Returns `order` only if `request` is a retry of the one that created it. */
function resolveRetry(order: Order, request: OrderRequest, uid: string): Order {
  if (order.userId !== uid) {
    throw createCallableError(
      { code: "forbidden" },
      "orderId belongs to another user."
    );
  }
  // A finished order must not pass for a new one that will be delivered.
  if (!hasSameContent(order, request) || !isOrderOpen(order.status)) {
    throw createCallableError(
      { code: "orderIdUsed", orderNumber: order.number },
      "orderId belongs to an order that is finished or has other content."
    );
  }
  return order;
}

async function enforceOpenOrderLimit(
  firestore: Firestore,
  transaction: Transaction,
  uid: string
): Promise<void> {
  const openOrders = await transaction.get(
    firestore
      .collection(COLLECTION_PATHS.orders)
      .where("userId", "==", uid)
      .where("status", "in", OPEN_ORDER_STATUSES)
      .select()
  );
  if (openOrders.size >= MAX_OPEN_ORDERS) {
    throw createCallableError(
      { code: "tooManyOpenOrders" },
      `The caller already has ${MAX_OPEN_ORDERS} open orders.`
    );
  }
}

export function placeOrder(
  { firestore, getCurrentTime }: ShopDependencies,
  request: OrderRequest,
  uid: string
): Promise<Order> {
  const { orderId, name, phone, cityId, address, notes } = request;
  const orderRef = getOrderRef(firestore, orderId);
  const cityRef = firestore
    .collection(COLLECTION_PATHS.deliveryCities)
    .doc(cityId);

  return firestore.runTransaction(async (transaction) => {
    const storedOrder = await readOrder(transaction, orderRef);
    if (storedOrder) {
      return resolveRetry(storedOrder, request, uid);
    }
    await enforceOpenOrderLimit(firestore, transaction, uid);
    const pricedOrder = priceOrder(
      request,
      await readLines(firestore, transaction, request.items),
      parseDocument(await transaction.get(cityRef), deliveryCitySchema)
    );

    const now = getCurrentTime();
    const order: Order = {
      ...pricedOrder,
      id: orderId,
      number: await reserveOrderNumber(firestore, transaction, orderId),
      userId: uid,
      name,
      phone,
      cityId,
      address,
      notes,
      cashCollectedMinor: null,
      status: "placed",
      history: [{ status: "placed", at: now, operator: null }],
      createdAt: now,
      statusChangedAt: now,
    };
    transaction.create(orderRef, {
      ...order,
      searchKeys: buildOrderSearchKeys(order),
    });
    return order;
  });
}
