import { collection, query } from "firebase/firestore/lite";

import {
  type AssistantMessage,
  assistantMessageSchema,
  getUserCollectionPath,
} from "@gharsa/domain";

import { buildPageConstraints } from "./buildPageConstraints";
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
          ...buildPageConstraints(["createdAt"], "desc", { cursor, pageSize })
        ),
        assistantMessageSchema
      ),
  };
}
