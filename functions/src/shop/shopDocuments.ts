import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";

import {
  COLLECTION_PATHS,
  type Order,
  orderSchema,
  type Product,
  productSchema,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import type { FunctionDependencies } from "../dependencies";
import { parseDocument } from "../documents/parseDocument";

export type ShopDependencies = Pick<
  FunctionDependencies,
  "firestore" | "getCurrentTime"
>;

export function getOrderRef(
  firestore: Firestore,
  orderId: string
): DocumentReference {
  return firestore.collection(COLLECTION_PATHS.orders).doc(orderId);
}

export function getProductRef(
  firestore: Firestore,
  productId: string
): DocumentReference {
  return firestore.collection(COLLECTION_PATHS.products).doc(productId);
}

export async function readOrder(
  transaction: Transaction,
  orderRef: DocumentReference
): Promise<Order | null> {
  return parseDocument(await transaction.get(orderRef), orderSchema);
}

export function requireProduct(snapshot: DocumentSnapshot): Product {
  const product = parseDocument(snapshot, productSchema);
  if (!product) {
    throw createCallableError(
      { code: "productUnavailable" },
      `Product ${snapshot.id} does not exist.`
    );
  }
  return product;
}
