import { randomInt } from "node:crypto";

import type { Firestore, Transaction } from "firebase-admin/firestore";

import { COLLECTION_PATHS } from "@gharsa/domain";

const MIN_ORDER_NUMBER = 100_000;
const MAX_ORDER_NUMBER = 999_999;

/**
 * Draws random numbers until one is unused, so orders share no counter. It
 * writes, so it must follow every other read of `transaction`.
 */
export async function reserveOrderNumber(
  firestore: Firestore,
  transaction: Transaction,
  orderId: string
): Promise<string> {
  const orderNumber = String(randomInt(MIN_ORDER_NUMBER, MAX_ORDER_NUMBER + 1));
  const reservation = await transaction.get(
    firestore.collection(COLLECTION_PATHS.orderNumbers).doc(orderNumber)
  );
  if (reservation.exists) {
    return reserveOrderNumber(firestore, transaction, orderId);
  }
  transaction.create(reservation.ref, { orderId });
  return orderNumber;
}
