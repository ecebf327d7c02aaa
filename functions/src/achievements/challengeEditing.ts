import type { Transaction } from "firebase-admin/firestore";

import {
  type Challenge,
  COLLECTION_PATHS,
  getChallengePath,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import type { RequestContext } from "../community/types";
import { drainQuery } from "../documents/drainQuery";

type ChallengeAction = { challengeId: string } & (
  { action: "saveChallenge"; points: number } | { action: "deleteChallenge" }
);

/** A moderator can enter a challenge whose points they set, so edits are audited. */
function recordAction(
  transaction: Transaction,
  action: ChallengeAction,
  { firestore, uid, now }: RequestContext
): void {
  transaction.create(
    firestore.collection(COLLECTION_PATHS.moderationActions).doc(),
    { ...action, moderatorId: uid, createdAt: now }
  );
}

export function saveChallenge(
  { id: challengeId, ...fields }: Challenge,
  context: RequestContext
): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    transaction.set(firestore.doc(getChallengePath(challengeId)), fields);
    recordAction(
      transaction,
      { action: "saveChallenge", challengeId, points: fields.points },
      context
    );
  });
}

/** Refuses a challenge with posts, whose authors would lose their points. */
export async function deleteChallenge(
  challengeId: string,
  context: RequestContext
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const posts = await transaction.get(
      firestore
        .collection(COLLECTION_PATHS.posts)
        .where("challengeId", "==", challengeId)
        .limit(1)
    );
    if (!posts.empty) {
      throw createCallableError(
        { code: "challengeHasPosts" },
        `Challenge ${challengeId} has tagged posts.`
      );
    }
    transaction.delete(firestore.doc(getChallengePath(challengeId)));
    recordAction(
      transaction,
      { action: "deleteChallenge", challengeId },
      context
    );
  });

  await drainQuery(
    firestore
      .collection(COLLECTION_PATHS.challengeEntries)
      .where("challengeId", "==", challengeId),
    ({ ref }) => ref.delete()
  );
}
