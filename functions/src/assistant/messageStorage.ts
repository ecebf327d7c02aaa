import { type AssistantMessage, assistantMessageSchema } from "@gharsa/domain";

import { enforceLiveAccount } from "../account/deletionMarker";
import { createCallableError } from "../callables/createCallableError";
import { parseDocument } from "../documents/parseDocument";
import {
  claimOwnMedia,
  type EncodedPhoto,
  readMedia,
  saveMedia,
} from "../media/mediaStorage";

import { getMessageRef } from "./documentRefs";
import { confirmQuota } from "./messageQuota";
import type { AssistantContext } from "./types";

export async function readMessage(
  context: AssistantContext,
  messageId: string
): Promise<AssistantMessage | null> {
  return parseDocument(
    await getMessageRef(context, messageId).get(),
    assistantMessageSchema
  );
}

/** The daily clean-up deletes the photo unless a document attaches it. */
function saveUnreferencedPhoto(
  { firestore, uid, now }: AssistantContext,
  photo: EncodedPhoto
): Promise<string> {
  return saveMedia(firestore, photo, {
    ownerUid: uid,
    documentPath: null,
    unreferencedSince: now,
  });
}

/** Returns the stored message: of parallel attempts with one id, the first. */
export async function saveMessage(
  context: AssistantContext,
  { id, ...fields }: Omit<AssistantMessage, "photoUrl">,
  photo: EncodedPhoto | undefined
): Promise<AssistantMessage> {
  const { firestore, uid } = context;
  const messageRef = getMessageRef(context, id);
  const photoUrl = photo ? await saveUnreferencedPhoto(context, photo) : null;

  return firestore.runTransaction(async (transaction) => {
    await enforceLiveAccount(context, transaction);
    const storedMessage = parseDocument(
      await transaction.get(messageRef),
      assistantMessageSchema
    );
    if (storedMessage) {
      return storedMessage;
    }
    if (photoUrl) {
      await claimOwnMedia(transaction, {
        photos: [{ url: photoUrl, shouldCopy: false }],
        ownerUid: uid,
        documentRef: messageRef,
      });
    }
    transaction.create(messageRef, { ...fields, photoUrl });
    confirmQuota(transaction, context, id);
    return { ...fields, id, photoUrl };
  });
}

/** A media id belongs to one document, so a growth entry needs its own copy. */
export async function copyMessagePhoto(
  context: AssistantContext,
  messageId: string
): Promise<string> {
  const { firestore } = context;
  const url = (await readMessage(context, messageId))?.photoUrl;
  const full = url && (await readMedia(firestore, { url, variant: "full" }));
  const thumbnail =
    url && (await readMedia(firestore, { url, variant: "thumbnail" }));
  if (!full || !thumbnail) {
    throw createCallableError(
      { code: "assistantPhotoMissing" },
      "messageId names no message of the caller with a stored photo."
    );
  }
  return saveUnreferencedPhoto(context, { full, thumbnail });
}
