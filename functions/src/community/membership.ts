import type {
  DocumentSnapshot,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";

import {
  COLLECTION_PATHS,
  getMembershipPath,
  getSuspensionPath,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

import type { RequestContext } from "./types";

export async function isAccountDeleted(
  transaction: Transaction,
  firestore: Firestore,
  uid: string
): Promise<boolean> {
  const markerRef = firestore
    .collection(COLLECTION_PATHS.deletedUsers)
    .doc(uid);
  return (await transaction.get(markerRef)).exists;
}

/** A deleted user's ID token stays valid for up to an hour. */
export async function enforceLiveAccount(
  transaction: Transaction,
  { firestore, uid }: RequestContext
): Promise<void> {
  if (await isAccountDeleted(transaction, firestore, uid)) {
    throw createCallableError(
      { code: "forbidden" },
      "The caller's account is deleted."
    );
  }
}

/** Throws unless the caller may post and comment. Returns their membership. */
export async function authorizeAuthor(
  transaction: Transaction,
  context: RequestContext
): Promise<DocumentSnapshot> {
  const { firestore, uid } = context;
  const [membership, suspension] = await Promise.all([
    transaction.get(firestore.doc(getMembershipPath(uid))),
    transaction.get(firestore.doc(getSuspensionPath(uid))),
    enforceLiveAccount(transaction, context),
  ]);
  if (suspension.exists) {
    throw createCallableError(
      { code: "postingSuspended" },
      "The caller is suspended."
    );
  }
  if (!membership.exists) {
    throw createCallableError(
      { code: "rulesNotAccepted" },
      "The caller has not called acceptCommunityRules."
    );
  }
  return membership;
}

export function acceptCommunityRules(
  _input: unknown,
  context: RequestContext
): Promise<void> {
  const { firestore, uid, now } = context;
  const membershipRef = firestore.doc(getMembershipPath(uid));

  return firestore.runTransaction(async (transaction) => {
    await enforceLiveAccount(transaction, context);
    if (!(await transaction.get(membershipRef)).exists) {
      transaction.create(membershipRef, { rulesAcceptedAt: now });
    }
  });
}

/** Throws if `content`, a post or a comment, has an author other than `uid`. */
export function enforceAuthorship(
  content: DocumentSnapshot,
  uid: string
): void {
  if (content.get("userId") !== uid) {
    throw createCallableError(
      { code: "forbidden" },
      `${content.ref.path} has another author.`
    );
  }
}
