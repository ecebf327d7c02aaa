import type { Firestore, Timestamp } from "firebase-admin/firestore";

import { getFollowPath } from "@gharsa/domain";

interface Block {
  uid: string;
  blockedUserId: string;
  blockedAt: Timestamp;
}

/**
 * Deletes the follows in both directions. Rules refuse a follow during a block,
 * so one written after `blockedAt` followed an unblock, and is kept.
 */
export function endBlockedFollows(
  firestore: Firestore,
  { uid, blockedUserId, blockedAt }: Block
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const follows = await transaction.getAll(
      firestore.doc(getFollowPath(uid, blockedUserId)),
      firestore.doc(getFollowPath(blockedUserId, uid))
    );
    for (const { ref, updateTime } of follows) {
      if (updateTime && updateTime <= blockedAt) {
        transaction.delete(ref);
      }
    }
  });
}
