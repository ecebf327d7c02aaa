import type { DocumentReference } from "firebase-admin/firestore";

import { getUserCollectionPath } from "@gharsa/domain";

import type { AssistantContext } from "./types";

export function getMessageRef(
  { firestore, uid }: AssistantContext,
  messageId: string
): DocumentReference {
  return firestore
    .collection(getUserCollectionPath(uid, "assistantMessages"))
    .doc(messageId);
}

export function getStateRef(
  { firestore, uid }: AssistantContext,
  documentId: "assistantQuota" | "assistantConsent"
): DocumentReference {
  return firestore
    .collection(getUserCollectionPath(uid, "serverState"))
    .doc(documentId);
}
