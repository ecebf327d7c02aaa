import { randomBytes } from "node:crypto";

import {
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from "firebase-admin/firestore";

import { COLLECTION_PATHS, mediaUrlSchema } from "@gharsa/domain";

import { drainQuery } from "../documents/drainQuery";

// `media/{id}` holds the owner and the referencing document, and
// `media/{id}/variants/{variant}` the bytes, so that only serving reads them.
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

interface MediaReference {
  url: string;
  ownerUid: string;
  /** The document that gains or loses the photo. Null for an unused upload. */
  documentPath: string | null;
}

export function getMediaUrl(mediaId: string): string {
  return MEDIA_URL_PREFIX + mediaId;
}

function createMediaUrl(): string {
  return getMediaUrl(randomBytes(MEDIA_ID_BYTES).toString("hex"));
}

function getMediaRef(firestore: Firestore, url: string): DocumentReference {
  const mediaId = mediaUrlSchema.parse(url).slice(MEDIA_URL_PREFIX.length);
  return firestore.collection(COLLECTION_PATHS.media).doc(mediaId);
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

/** False if the photo is missing, or belongs to another user or document. */
function isAvailableTo(
  media: DocumentSnapshot,
  { ownerUid, documentPath }: Omit<MediaReference, "url">
): boolean {
  return (
    media.get("ownerUid") === ownerUid &&
    [null, documentPath].includes(media.get("documentPath"))
  );
}

/** Stores `photo` under a random id and returns its URL. */
export async function saveMedia(
  firestore: Firestore,
  photo: EncodedPhoto,
  mediaDocument: MediaDocument
): Promise<string> {
  const url = createMediaUrl();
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
 * clean-up. Does nothing unless the photo is available to that document.
 */
export async function attachMedia(
  firestore: Firestore,
  { url, ownerUid, documentPath }: MediaReference & { documentPath: string }
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const media = await transaction.get(getMediaRef(firestore, url));
    if (isAvailableTo(media, { ownerUid, documentPath })) {
      transaction.update(media.ref, { documentPath, unreferencedSince: null });
    }
  });
}

interface MediaClaim {
  photos: { url: string; shouldCopy: boolean }[];
  ownerUid: string;
  documentRef: DocumentReference;
}

/**
 * Attaches each of `photos`, or a copy of it, to `documentRef`, and returns the
 * URLs to store. Returns null if one is missing, has another owner, or is in
 * use without `shouldCopy`. It must follow the transaction's other reads.
 */
export async function claimOwnMedia(
  transaction: Transaction,
  { photos, ownerUid, documentRef }: MediaClaim
): Promise<string[] | null> {
  const { firestore, path: documentPath } = documentRef;
  const sources = await Promise.all(
    photos.map(async ({ url, shouldCopy }) => {
      const media = await transaction.get(getMediaRef(firestore, url));
      const variantRefs = MEDIA_VARIANTS.map((variant) =>
        getVariantRef(media.ref, variant)
      );
      return {
        isClaimable:
          media.get("ownerUid") === ownerUid &&
          (shouldCopy || media.get("documentPath") === null),
        claimedUrl: shouldCopy ? createMediaUrl() : url,
        copiedVariants: shouldCopy
          ? await transaction.getAll(...variantRefs)
          : [],
      };
    })
  );
  if (!sources.every(({ isClaimable }) => isClaimable)) {
    return null;
  }

  for (const { claimedUrl, copiedVariants } of sources) {
    const mediaRef = getMediaRef(firestore, claimedUrl);
    transaction.set(mediaRef, {
      ownerUid,
      documentPath,
      unreferencedSince: null,
    } satisfies MediaDocument);
    for (const variant of copiedVariants) {
      transaction.set(getVariantRef(mediaRef, variant.id as MediaVariant), {
        bytes: variant.get("bytes"),
      });
    }
  }
  return sources.map(({ claimedUrl }) => claimedUrl);
}

/** Returns false, and keeps the photo, if it belongs to another user or document. */
export function deleteMedia(
  firestore: Firestore,
  reference: MediaReference
): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const media = await transaction.get(getMediaRef(firestore, reference.url));
    if (!media.exists) return true;
    if (!isAvailableTo(media, reference)) return false;
    deleteMediaDocuments(transaction, media.ref);
    return true;
  });
}

export function deleteUserMedia(
  firestore: Firestore,
  ownerUid: string
): Promise<void> {
  return drainQuery(
    firestore
      .collection(COLLECTION_PATHS.media)
      .where("ownerUid", "==", ownerUid),
    ({ ref }) =>
      firestore.runTransaction(async (transaction) =>
        deleteMediaDocuments(transaction, ref)
      )
  );
}

interface StaffMediaChange {
  previousUrls: string[];
  urls: string[];
  uploaderUid: string;
}

/**
 * Deletes the photos that a staff-edited document lost, and attaches those it
 * gained without an owner, so that they outlive the uploader's account. Writes
 * nothing and returns false if a gained URL is not an unused upload of
 * `uploaderUid`.
 */
export async function replaceStaffMedia(
  transaction: Transaction,
  { firestore, path: documentPath }: DocumentReference,
  { previousUrls, urls, uploaderUid }: StaffMediaChange
): Promise<boolean> {
  const gainedMedia = await Promise.all(
    urls
      .filter((url) => !previousUrls.includes(url))
      .map((url) => transaction.get(getMediaRef(firestore, url)))
  );
  const areUnusedUploads = gainedMedia.every((media) =>
    isAvailableTo(media, { ownerUid: uploaderUid, documentPath: null })
  );
  if (!areUnusedUploads) {
    return false;
  }
  for (const { ref } of gainedMedia) {
    transaction.update(ref, {
      ownerUid: null,
      documentPath,
      unreferencedSince: null,
    });
  }
  for (const lostUrl of previousUrls.filter((url) => !urls.includes(url))) {
    deleteMediaDocuments(transaction, getMediaRef(firestore, lostUrl));
  }
  return true;
}

/** Returns how many photos were deleted. */
export async function deleteUnreferencedMedia(
  firestore: Firestore,
  { uploadedBefore }: { uploadedBefore: number }
): Promise<number> {
  const candidates = firestore
    .collection(COLLECTION_PATHS.media)
    .where("unreferencedSince", "<", uploadedBefore);

  let deletedCount = 0;
  await drainQuery(candidates, async ({ ref }) => {
    const isDeleted = await firestore.runTransaction(async (transaction) => {
      // A trigger may have attached the photo since the query.
      if ((await transaction.get(ref)).get("unreferencedSince") === null) {
        return false;
      }
      deleteMediaDocuments(transaction, ref);
      return true;
    });
    if (isDeleted) deletedCount += 1;
  });
  return deletedCount;
}
