import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getDeletionMarkerPath } from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

interface Account {
  firestore: Firestore;
  uid: string;
}

/** With `transaction`, no deletion can start before that transaction commits. */
export async function isAccountDeleted(
  { firestore, uid }: Account,
  transaction?: Transaction
): Promise<boolean> {
  const markerRef = firestore.doc(getDeletionMarkerPath(uid));
  const marker = await (transaction?.get(markerRef) ?? markerRef.get());
  return marker.exists;
}

/** A deleted user's ID token stays valid for up to an hour. */
export async function enforceLiveAccount(
  account: Account,
  transaction?: Transaction
): Promise<void> {
  if (await isAccountDeleted(account, transaction)) {
    throw createCallableError(
      { code: "forbidden" },
      "The caller's account is deleted."
    );
  }
}
