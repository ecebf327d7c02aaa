import type {
  DocumentReference,
  DocumentSnapshot,
} from "firebase-admin/firestore";

import {
  getWeeklyScoresPath,
  getWeekStart,
  type LeaderboardScore,
} from "@gharsa/domain";

const IDENTITY_FIELDS = ["displayName", "avatarUrl"] as const;

/** A weekly score copies these, so that a leaderboard row costs one read. */
export function getScoreIdentity(
  user: DocumentSnapshot
): Pick<LeaderboardScore, (typeof IDENTITY_FIELDS)[number]> {
  return {
    displayName: user.get("displayName") ?? "",
    avatarUrl: user.get("avatarUrl") ?? null,
  };
}

export function hasIdentityChanged(
  before: DocumentSnapshot,
  after: DocumentSnapshot
): boolean {
  return IDENTITY_FIELDS.some(
    (field) => before.get(field) !== after.get(field)
  );
}

/** Updates the user's score of the current week, if there is one. */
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
      transaction.update(scoreRef, getScoreIdentity(user));
    }
  });
}
