import type { DocumentSnapshot } from "firebase-admin/firestore";

import { attachMedia, deleteMedia } from "../media/mediaStorage";

interface MediaReferenceChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

/** Attaches the photo that `urlField` gained, and deletes the one it lost. */
export async function updateMediaReference(
  { before, after }: MediaReferenceChange,
  urlField: "photoUrl" | "avatarUrl",
  ownerUid: string
): Promise<void> {
  const previousUrl: string | null = before.get(urlField) ?? null;
  const url: string | null = after.get(urlField) ?? null;
  if (url === previousUrl) {
    return;
  }
  const { firestore, path: documentPath } = after.ref;
  if (url) {
    await attachMedia(firestore, { url, ownerUid, documentPath });
  }
  // By the time a delayed event runs, the document may show the photo again.
  if (previousUrl && (await after.ref.get()).get(urlField) !== previousUrl) {
    await deleteMedia(firestore, { url: previousUrl, ownerUid, documentPath });
  }
}
