import type { DocumentSnapshot, Transaction } from "firebase-admin/firestore";

import { getMembershipPath, getSuspensionPath } from "@gharsa/domain";

import { enforceLiveAccount } from "../account/deletionMarker";
import { createCallableError } from "../callables/createCallableError";

import type { RequestContext } from "./types";

/** Throws unless the caller may post and comment. Returns their membership. */
export async function authorizeAuthor(
  transaction: Transaction,
  context: RequestContext
): Promise<DocumentSnapshot> {
  const { firestore, uid } = context;
  const [membership, suspension] = await Promise.all([
    transaction.get(firestore.doc(getMembershipPath(uid))),
    transaction.get(firestore.doc(getSuspensionPath(uid))),
    enforceLiveAccount(context, transaction),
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
    await enforceLiveAccount(context, transaction);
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
