import type { DocumentReference } from "firebase-admin/firestore";

import { getWeeklyScoresPath, getWeekStart } from "@gharsa/domain";

import { getPublicIdentity } from "../profile/publicIdentity";

/**
 * A weekly score copies the name and avatar, so that a leaderboard row costs
 * one read. Updates the user's score of the current week, if there is one.
 */
export function refreshScoreIdentity(
  userRef: DocumentReference,
  now: number
): Promise<void> {
  const { firestore, id: uid } = userRef;
  const scoreRef = firestore
    .collection(getWeeklyScoresPath(getWeekStart(now)))
    .doc(uid);

  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(scoreRef)).exists) {
      const user = await transaction.get(userRef);
      transaction.update(scoreRef, getPublicIdentity(user));
    }
  });
}
