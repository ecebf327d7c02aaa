import { COLLECTION_PATHS, type ShopRequest } from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

import {
  getProductRef,
  requireProduct,
  type ShopDependencies,
} from "./shopDocuments";

export function adjustStock(
  { firestore, getCurrentTime }: ShopDependencies,
  { adjustmentId, productId, delta }: ShopRequest<"adjustStock">,
  operatorId: string
): Promise<{ stock: number }> {
  const productRef = getProductRef(firestore, productId);
  const adjustmentRef = firestore
    .collection(COLLECTION_PATHS.stockAdjustments)
    .doc(adjustmentId);

  return firestore.runTransaction(async (transaction) => {
    const adjustment = (await transaction.get(adjustmentRef)).data();
    const product = requireProduct(await transaction.get(productRef));
    if (adjustment) {
      if (adjustment.productId !== productId || adjustment.delta !== delta) {
        throw createCallableError(
          { code: "adjustmentIdUsed" },
          "adjustmentId was applied with another productId or delta."
        );
      }
      return { stock: product.stock };
    }

    const stock = product.stock + delta;
    if (stock < 0) {
      throw createCallableError(
        { code: "stockBelowZero" },
        `delta ${delta} exceeds the stock of ${product.stock}.`
      );
    }
    transaction.update(productRef, { stock });
    transaction.create(adjustmentRef, {
      productId,
      delta,
      operatorId,
      createdAt: getCurrentTime(),
    });
    return { stock };
  });
}
