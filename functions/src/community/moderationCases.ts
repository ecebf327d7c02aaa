import type {
  DocumentReference,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";

import {
  COLLECTION_PATHS,
  getCommentPath,
  getPostPath,
  getUserCollectionPath,
  type ReportStatus,
  type ReportTarget,
} from "@gharsa/domain";

import { drainQuery } from "../documents/drainQuery";
import { hashDocumentId } from "../documents/hashDocumentId";

// Case and report ids are hashes, because they outlive a deleted account's uid.

export function getTargetPath(
  target: ReportTarget,
  chatOwnerId: string
): string {
  switch (target.type) {
    case "post":
      return getPostPath(target.postId);
    case "comment":
      return getCommentPath(target.postId, target.commentId);
    case "assistantAnswer":
      return `${getUserCollectionPath(chatOwnerId, "assistantMessages")}/${target.messageId}`;
  }
}

export function getCaseRef(targetRef: DocumentReference): DocumentReference {
  return targetRef.firestore
    .collection(COLLECTION_PATHS.moderationCases)
    .doc(hashDocumentId(targetRef.path));
}

/** The id is derived, so a user has at most one report per target. */
export function getReportRef(
  caseRef: DocumentReference,
  reporterId: string
): DocumentReference {
  return caseRef.firestore
    .collection(COLLECTION_PATHS.reports)
    .doc(hashDocumentId(`${caseRef.id}/${reporterId}`));
}

/** Reads and then writes, so it must follow the transaction's other reads. */
export async function closeOpenReports(
  transaction: Transaction,
  caseRef: DocumentReference,
  status: ReportStatus
): Promise<void> {
  const openReports = await transaction.get(
    caseRef.firestore
      .collection(COLLECTION_PATHS.reports)
      .where("caseId", "==", caseRef.id)
      .where("status", "==", "open")
  );
  for (const { ref } of openReports.docs) {
    transaction.update(ref, { status });
  }
}

/** Removes the copy of deleted content, and its row in the queue. */
export async function deleteCase(
  transaction: Transaction,
  caseRef: DocumentReference
): Promise<void> {
  await closeOpenReports(transaction, caseRef, "dismissed");
  transaction.delete(caseRef);
}

/** `target.postId` matches the cases of a post and of its comments. */
export function deleteCases(
  firestore: Firestore,
  field: "target.postId" | "userId",
  value: string
): Promise<void> {
  return drainQuery(
    firestore
      .collection(COLLECTION_PATHS.moderationCases)
      .where(field, "==", value),
    ({ ref }) =>
      firestore.runTransaction((transaction) => deleteCase(transaction, ref))
  );
}
