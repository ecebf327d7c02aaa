import type { Firestore } from "firebase-admin/firestore";

import { readMedia, saveMedia } from "../../functions/src/media/mediaStorage";

export const PHOTO = {
  full: Buffer.from("full"),
  thumbnail: Buffer.from("thumbnail"),
};

/** Stores `PHOTO` without encoding it, and returns its URL. */
export function storePhoto(
  firestore: Firestore,
  ownerUid: string,
  documentPath: string | null = null
): Promise<string> {
  return saveMedia(firestore, PHOTO, {
    ownerUid,
    documentPath,
    unreferencedSince: documentPath ? null : 0,
  });
}

export async function isPhotoStored(
  firestore: Firestore,
  url: string
): Promise<boolean> {
  return (await readMedia(firestore, { url, variant: "full" })) !== null;
}
