import { randomBytes } from "node:crypto";

import type {
  DocumentReference,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";

import { mediaUrlSchema } from "@gharsa/domain";

// `media/{id}` holds the owner and the referencing document, and
// `media/{id}/variants/{variant}` the bytes, so that only serving reads them.
const MEDIA_COLLECTION = "media";
const MEDIA_URL_PREFIX = "/serveMedia/";
const MEDIA_ID_BYTES = 16;
const MEDIA_VARIANTS = ["full", "thumbnail"] as const;

export type MediaVariant = (typeof MEDIA_VARIANTS)[number];
export type EncodedPhoto = Record<MediaVariant, Buffer>;

interface MediaDocument {
  /** Null for a catalogue photo, which no user can remove. */
  ownerUid: string | null;
  /** The one document that shows this photo. */
  documentPath: string | null;
  /** The upload time, until `documentPath` is set; then null. */
  unreferencedSince: number | null;
}

interface OwnedMedia {
  url: string;
  ownerUid: string;
}

export function getMediaUrl(mediaId: string): string {
  return MEDIA_URL_PREFIX + mediaId;
}

function getMediaRef(firestore: Firestore, url: string): DocumentReference {
  const mediaId = mediaUrlSchema.parse(url).slice(MEDIA_URL_PREFIX.length);
  return firestore.collection(MEDIA_COLLECTION).doc(mediaId);
}

function getVariantRef(
  mediaRef: DocumentReference,
  variant: MediaVariant
): DocumentReference {
  return mediaRef.collection("variants").doc(variant);
}

function deleteMediaDocuments(
  transaction: Transaction,
  mediaRef: DocumentReference
): void {
  transaction.delete(mediaRef);
  for (const variant of MEDIA_VARIANTS) {
    transaction.delete(getVariantRef(mediaRef, variant));
  }
}

/** Stores `photo` under a random id and returns its URL. */
export async function saveMedia(
  firestore: Firestore,
  photo: EncodedPhoto,
  mediaDocument: MediaDocument
): Promise<string> {
  const url = getMediaUrl(randomBytes(MEDIA_ID_BYTES).toString("hex"));
  const mediaRef = getMediaRef(firestore, url);
  const batch = firestore.batch().set(mediaRef, mediaDocument);
  for (const variant of MEDIA_VARIANTS) {
    batch.set(getVariantRef(mediaRef, variant), { bytes: photo[variant] });
  }
  await batch.commit();
  return url;
}

/** Returns WebP bytes, or null if `url` names no stored photo. */
export async function readMedia(
  firestore: Firestore,
  { url, variant }: { url: string; variant: MediaVariant }
): Promise<Buffer | null> {
  const variantRef = getVariantRef(getMediaRef(firestore, url), variant);
  return (await variantRef.get()).get("bytes") ?? null;
}

/**
 * Records that `documentPath` shows the photo, which exempts it from the
 * clean-up. Does nothing if the photo is missing or has another owner.
 */
export async function attachMedia(
  firestore: Firestore,
  { url, ownerUid, documentPath }: OwnedMedia & { documentPath: string }
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const media = await transaction.get(getMediaRef(firestore, url));
    if (media.get("ownerUid") === ownerUid) {
      transaction.update(media.ref, { documentPath, unreferencedSince: null });
    }
  });
}

/** Does nothing if the photo is missing or has another owner. */
export function deleteMedia(
  firestore: Firestore,
  { url, ownerUid }: OwnedMedia
): Promise<"deleted" | "missing" | "otherOwner"> {
  return firestore.runTransaction(async (transaction) => {
    const media = await transaction.get(getMediaRef(firestore, url));
    if (!media.exists) {
      return "missing";
    }
    if (media.get("ownerUid") !== ownerUid) {
      return "otherOwner";
    }
    deleteMediaDocuments(transaction, media.ref);
    return "deleted";
  });
}

/** Returns how many photos were deleted. */
export async function deleteUnreferencedMedia(
  firestore: Firestore,
  { uploadedBefore }: { uploadedBefore: number }
): Promise<number> {
  const candidates = await firestore
    .collection(MEDIA_COLLECTION)
    .where("unreferencedSince", "<", uploadedBefore)
    .select()
    .get();

  let deletedCount = 0;
  for (const { ref } of candidates.docs) {
    deletedCount += await firestore.runTransaction(async (transaction) => {
      // A trigger may have attached the photo since the query.
      if ((await transaction.get(ref)).get("documentPath") !== null) {
        return 0;
      }
      deleteMediaDocuments(transaction, ref);
      return 1;
    });
  }
  return deletedCount;
}
