import type { Firestore, Transaction } from "firebase-admin/firestore";

import type { CartLine } from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

import { getProductRef, requireProduct } from "./shopDocuments";

/** Reads the current product of each of `items`, in one request. */
export async function readLines(
  firestore: Firestore,
  transaction: Transaction,
  items: { productId: string; qty: number }[]
): Promise<CartLine[]> {
  const snapshots = await transaction.getAll(
    ...items.map(({ productId }) => getProductRef(firestore, productId))
  );
  return snapshots.map((snapshot, index) => ({
    product: requireProduct(snapshot),
    qty: items[index]?.qty ?? 0,
  }));
}

export function enforceStock(lines: CartLine[]): void {
  const shortLines = lines.filter(({ product, qty }) => product.stock < qty);
  if (shortLines.length === 0) {
    return;
  }
  const shortages = shortLines.map(
    ({ product: { nameAr, nameEn, stock }, qty }) => ({
      nameAr,
      nameEn,
      qty,
      stock,
    })
  );
  throw createCallableError(
    { code: "stockInsufficient", shortages },
    `qty exceeds the stock of: ${shortLines.map(({ product }) => product.id).join(", ")}.`
  );
}
