import type { Firestore } from "firebase-admin/firestore";

import {
  COLLECTION_PATHS,
  getPublicProfilePath,
  getSuspensionPath,
  getUserPath,
} from "@gharsa/domain";

import { deleteComment, deletePost } from "../community/deleteContent";
import { deleteCases } from "../community/moderationCases";
import { drainQuery } from "../documents/drainQuery";
import { deleteUserMedia } from "../media/mediaStorage";

/** Records that outlive an account, and the field of each that holds a uid. */
const AUDIT_FIELDS = [
  [COLLECTION_PATHS.reports, "reporterId"],
  [COLLECTION_PATHS.moderationActions, "userId"],
  [COLLECTION_PATHS.moderationActions, "moderatorId"],
  [COLLECTION_PATHS.moderationCases, "moderatorId"],
  [COLLECTION_PATHS.stockAdjustments, "operatorId"],
] as const;

/** The documents' triggers correct the counts on other posts and profiles. */
export async function deleteSharedDocuments(
  firestore: Firestore,
  uid: string
): Promise<void> {
  const { challengeEntries, follows, posts } = COLLECTION_PATHS;

  await drainQuery(
    firestore.collection(posts).where("userId", "==", uid),
    deletePost
  );
  await drainQuery(
    firestore.collectionGroup("comments").where("userId", "==", uid),
    deleteComment
  );
  // The remaining cases hold copies of the user's chat with the assistant.
  await deleteCases(firestore, "userId", uid);

  const relationQueries = [
    firestore.collectionGroup("likes").where("userId", "==", uid),
    firestore.collection(follows).where("followerId", "==", uid),
    firestore.collection(follows).where("followeeId", "==", uid),
    firestore.collectionGroup("blockedUsers").where("blockedUserId", "==", uid),
    firestore.collection(challengeEntries).where("userId", "==", uid),
    firestore.collectionGroup("scores").where("userId", "==", uid),
  ];
  for (const query of relationQueries) {
    await drainQuery(query, ({ ref }) => ref.delete());
  }
  await firestore.doc(getSuspensionPath(uid)).delete();
  await firestore.doc(getPublicProfilePath(uid)).delete();
}

/** Deletes the user's photos, and everything under `users/{uid}`. */
export async function deletePrivateDocuments(
  firestore: Firestore,
  uid: string
): Promise<void> {
  await deleteUserMedia(firestore, uid);
  await firestore.recursiveDelete(firestore.doc(getUserPath(uid)));
}

export async function anonymizeAuditRecords(
  firestore: Firestore,
  uid: string
): Promise<void> {
  for (const [collectionPath, field] of AUDIT_FIELDS) {
    await drainQuery(
      firestore.collection(collectionPath).where(field, "==", uid),
      ({ ref }) => ref.update({ [field]: null })
    );
  }
}
