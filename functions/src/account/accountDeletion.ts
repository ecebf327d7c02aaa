import * as logger from "firebase-functions/logger";

import {
  COLLECTION_PATHS,
  getDeletionMarkerPath,
  MINUTE_MS,
  type OrderStatus,
} from "@gharsa/domain";

import { findUser } from "../auth/findUser";
import { deleteSignInCodes } from "../auth/signInCodes";
import { createCallableError } from "../callables/createCallableError";
import { deleteCallerRateLimits } from "../callables/enforceRateLimit";
import type { FunctionDependencies } from "../dependencies";

import {
  anonymizeBuyerOrders,
  anonymizeOperatorHistory,
  cancelUndispatchedOrders,
  queryBuyerOrders,
} from "./orders";
import {
  anonymizeAuditRecords,
  deletePrivateDocuments,
  deleteSharedDocuments,
} from "./userDocuments";

export const DELETION_TIMEOUT_SECONDS = 540;
/** Exceeds every callable's timeout, so no earlier request is still writing. */
const SWEEP_DELAY_MS = 10 * MINUTE_MS;

interface DeletionMarker {
  deletedAt: number;
  /** When `sweepDeletedAccounts` is due to run; null once it has succeeded. */
  sweepAt: number | null;
}

/** Makes the deletion irreversible, or throws `orderOutForDelivery`. */
export function writeDeletionMarker(
  { firestore, getCurrentTime }: FunctionDependencies,
  uid: string
): Promise<void> {
  const markerRef = firestore.doc(getDeletionMarkerPath(uid));
  const dispatchedOrders = queryBuyerOrders(firestore, uid).where(
    "status",
    "==",
    "out_for_delivery" satisfies OrderStatus
  );

  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(markerRef)).exists) return;
    if (!(await transaction.get(dispatchedOrders)).empty) {
      throw createCallableError(
        { code: "orderOutForDelivery" },
        'The caller has an order with the status "out_for_delivery".'
      );
    }
    const now = getCurrentTime();
    transaction.create(markerRef, {
      deletedAt: now,
      sweepAt: now + SWEEP_DELAY_MS,
    } satisfies DeletionMarker);
  });
}

/** Each step acts on what remains, so a repeated call resumes the work. */
export async function eraseAccount(
  dependencies: FunctionDependencies,
  uid: string
): Promise<void> {
  const { auth, firestore } = dependencies;

  await cancelUndispatchedOrders(dependencies, uid);
  await deleteSharedDocuments(firestore, uid);
  await deletePrivateDocuments(firestore, uid);
  await anonymizeAuditRecords(firestore, uid);
  await anonymizeOperatorHistory(firestore, uid);
  await anonymizeBuyerOrders(firestore, uid);
  await deleteCallerRateLimits(firestore, uid);

  // Auth is last: it lets the user retry, and only it holds the address.
  const user = await findUser(auth, { uid });
  if (user?.email) await deleteSignInCodes(dependencies, user.email);
  if (user) await auth.deleteUser(uid);
}

/**
 * Erases each recently deleted account again, which finishes an interrupted
 * deletion and removes what a request in flight wrote. Returns their number.
 */
export async function sweepDeletedAccounts(
  dependencies: FunctionDependencies
): Promise<number> {
  const markers = await dependencies.firestore
    .collection(COLLECTION_PATHS.deletedUsers)
    .where("sweepAt", "<=", dependencies.getCurrentTime())
    .get();

  for (const { id: uid, ref } of markers.docs) {
    try {
      await eraseAccount(dependencies, uid);
      await ref.update({ sweepAt: null });
    } catch (error) {
      // One account must not stop the others; the next run retries it.
      logger.error("An account deletion failed", { uid, error: String(error) });
    }
  }
  return markers.size;
}
