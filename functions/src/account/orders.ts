import {
  FieldValue,
  type Firestore,
  type Query,
} from "firebase-admin/firestore";

import {
  COLLECTION_PATHS,
  isOrderOpen,
  orderSchema,
  type OrderStatus,
} from "@gharsa/domain";

import { drainQuery } from "../documents/drainQuery";
import { changeOrderStatus } from "../shop/changeOrderStatus";
import type { ShopDependencies } from "../shop/shopDocuments";

const CANCELLABLE_STATUSES: OrderStatus[] = ["placed", "confirmed"];

export function queryBuyerOrders(firestore: Firestore, uid: string): Query {
  return firestore
    .collection(COLLECTION_PATHS.orders)
    .where("userId", "==", uid);
}

export async function cancelUndispatchedOrders(
  dependencies: ShopDependencies,
  uid: string
): Promise<void> {
  const { docs } = await queryBuyerOrders(dependencies.firestore, uid)
    .where("status", "in", CANCELLABLE_STATUSES)
    .get();
  for (const order of docs) {
    await changeOrderStatus(
      dependencies,
      {
        orderId: order.id,
        expectedStatus: order.get("status"),
        status: "cancelled",
        cashCollectedMinor: null,
      },
      { role: "buyer", uid }
    );
  }
}

/** Throws at an order that was placed or dispatched as the deletion began. */
export function anonymizeBuyerOrders(
  firestore: Firestore,
  uid: string
): Promise<void> {
  return drainQuery(queryBuyerOrders(firestore, uid), async (order) => {
    const { number, status } = orderSchema.parse(order.data());
    if (isOrderOpen(status)) {
      throw new Error(`Order ${order.id} has the open status "${status}".`);
    }
    await order.ref.update({
      userId: null,
      name: "",
      phone: "",
      address: "",
      notes: "",
      // The other keys are suffixes of the phone number.
      searchKeys: [number],
    });
  });
}

export function anonymizeOperatorHistory(
  firestore: Firestore,
  uid: string
): Promise<void> {
  const handledOrders = firestore
    .collection(COLLECTION_PATHS.orders)
    .where("operatorIds", "array-contains", uid);

  return drainQuery(handledOrders, (order) => {
    const { history } = orderSchema.parse(order.data());
    return order.ref.update(
      {
        operatorIds: FieldValue.arrayRemove(uid),
        history: history.map((change) =>
          change.operator?.uid === uid
            ? { ...change, operator: { uid: null, name: null } }
            : change
        ),
      },
      // Fails rather than overwrite another operator's concurrent change.
      { lastUpdateTime: order.updateTime }
    );
  });
}
