import {
  collection,
  documentId,
  type Firestore,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from "firebase/firestore/lite";

import type { PullCursor, RemoteDocument } from "@/helpers/sync/types";

export async function fetchDocumentPage(
  firestore: Firestore,
  collectionPath: string,
  cursor: PullCursor | null,
  pageSize: number
): Promise<RemoteDocument[]> {
  let pageQuery = query(
    collection(firestore, collectionPath),
    // Matches timestamps only, so a malformed value cannot become the cursor.
    where("updatedAt", ">=", new Timestamp(0, 0)),
    orderBy("updatedAt"),
    orderBy(documentId()),
    limit(pageSize)
  );
  if (cursor) {
    const { seconds, nanoseconds } = cursor.updatedAt;
    pageQuery = query(
      pageQuery,
      startAfter(new Timestamp(seconds, nanoseconds), cursor.id)
    );
  }
  const { docs } = await getDocs(pageQuery);
  return docs.map((snapshot) => {
    const { updatedAt, ...fields } = snapshot.data();
    const { seconds, nanoseconds } = updatedAt as Timestamp;
    return { id: snapshot.id, fields, updatedAt: { seconds, nanoseconds } };
  });
}
