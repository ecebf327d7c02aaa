import type { Firestore } from "firebase-admin/firestore";

import {
  type Badge,
  badgeSchema,
  COLLECTION_PATHS,
  type ContentSaveRequest,
} from "@gharsa/domain";

import { enforceNoEditConflict } from "../documents/enforceNoEditConflict";
import { parseDocument } from "../documents/parseDocument";

import { setContent } from "./setContent";

export async function saveBadge(
  firestore: Firestore,
  request: ContentSaveRequest<Badge>
): Promise<null> {
  const badges = firestore.collection(COLLECTION_PATHS.badges);

  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(badges.doc(request.content.id));
    enforceNoEditConflict(parseDocument(snapshot, badgeSchema), request);
    setContent(transaction, badges, request.content);
  });
  return null;
}
