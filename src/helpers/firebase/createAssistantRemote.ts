import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
} from "firebase/firestore/lite";

import {
  type AssistantMessage,
  assistantMessageSchema,
  getUserCollectionPath,
} from "@gharsa/domain";

import type { FirebaseClient } from "./createFirebaseClient";
import { readDocuments } from "./readDocuments";

export type MessageCursor = Pick<AssistantMessage, "createdAt" | "id"> | null;

export interface AssistantRemote {
  /** The messages older than `cursor`, newest first. */
  fetchMessages(
    uid: string,
    cursor: MessageCursor,
    pageSize: number
  ): Promise<AssistantMessage[]>;
}

export function createAssistantRemote({
  firestore,
}: FirebaseClient): AssistantRemote {
  return {
    fetchMessages: (uid, cursor, pageSize) =>
      readDocuments(
        query(
          collection(
            firestore,
            getUserCollectionPath(uid, "assistantMessages")
          ),
          orderBy("createdAt", "desc"),
          orderBy(documentId(), "desc"),
          ...(cursor ? [startAfter(cursor.createdAt, cursor.id)] : []),
          limit(pageSize)
        ),
        assistantMessageSchema
      ),
  };
}
