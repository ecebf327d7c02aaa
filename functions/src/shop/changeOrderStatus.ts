import type { Firestore, Transaction } from "firebase-admin/firestore";

import {
  getStockDeltaPerUnit,
  type Order,
  type OrderStatus,
  type OrderStatusChange,
  type ShopRequest,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import { CONTENDED_TRANSACTION_OPTIONS } from "../runtimeOptions";

import { enforceStock, readLines } from "./orderLines";
import {
  getOrderRef,
  getProductRef,
  readOrder,
  type ShopDependencies,
} from "./shopDocuments";

type StatusRequest = ShopRequest<"updateOrderStatus">;

type Actor =
  | { role: "buyer"; uid: string }
  | { role: "operator"; uid: string; name: string | null };

function isAlreadyApplied(order: Order, request: StatusRequest): boolean {
  return (
    order.status === request.status &&
    order.history.at(-2)?.status === request.expectedStatus &&
    order.cashCollectedMinor === request.cashCollectedMinor
  );
}

async function updateStock(
  firestore: Firestore,
  transaction: Transaction,
  order: Order,
  nextStatus: OrderStatus
): Promise<void> {
  const deltaPerUnit = getStockDeltaPerUnit(order.status, nextStatus);
  if (deltaPerUnit === 0) {
    return;
  }
  const lines = await readLines(firestore, transaction, order.items);
  if (deltaPerUnit < 0) {
    enforceStock(lines);
  }
  for (const { product, qty } of lines) {
    transaction.update(getProductRef(firestore, product.id), {
      stock: product.stock + deltaPerUnit * qty,
    });
  }
}

/** Changes the status and the stock together. A buyer reaches only their own order. */
export function changeOrderStatus(
  { firestore, getCurrentTime }: ShopDependencies,
  request: StatusRequest,
  actor: Actor
): Promise<Order> {
  const { orderId, expectedStatus, status, cashCollectedMinor } = request;
  const orderRef = getOrderRef(firestore, orderId);

  async function applyChange(transaction: Transaction): Promise<Order> {
    const order = await readOrder(transaction, orderRef);
    if (!order || (actor.role === "buyer" && order.userId !== actor.uid)) {
      throw createCallableError(
        { code: "orderNotFound" },
        `The caller has no access to an order with the id ${orderId}.`
      );
    }
    if (isAlreadyApplied(order, request)) {
      return order;
    }
    if (order.status !== expectedStatus) {
      throw createCallableError(
        { code: "orderStatusChanged" },
        `The status is "${order.status}"; expected "${expectedStatus}".`
      );
    }
    await updateStock(firestore, transaction, order, status);

    const change: OrderStatusChange = {
      status,
      at: getCurrentTime(),
      operator:
        actor.role === "operator" ? { uid: actor.uid, name: actor.name } : null,
    };
    const history = [...order.history, change];
    const fields = {
      status,
      cashCollectedMinor,
      history,
      statusChangedAt: change.at,
    };
    transaction.update(orderRef, {
      ...fields,
      // A query cannot match a field inside the elements of `history`.
      operatorIds: history.flatMap(({ operator }) => operator?.uid ?? []),
    });
    return { ...order, ...fields };
  }

  return firestore.runTransaction(applyChange, CONTENDED_TRANSACTION_OPTIONS);
}
