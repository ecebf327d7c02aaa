import { randomUUID } from "node:crypto";

import type { DocumentReference } from "firebase-admin/firestore";

import { updateMediaReference } from "../../../functions/src/garden/updateMediaReference";
import { deleteUnreferencedMedia } from "../../../functions/src/media/mediaStorage";
import { createTestServer } from "../../support/createTestServer";
import { isPhotoStored, storePhoto } from "../../support/storedPhotos";

// No trigger runs in this project, so a test can repeat and reorder events.
const { firestore, closeConnections } = createTestServer();
let userRef: DocumentReference;

beforeEach(() => {
  userRef = firestore.doc(`users/${randomUUID()}`);
});

afterAll(closeConnections);

describe("updateMediaReference", () => {
  function savePhoto(ownerUid = userRef.id) {
    return storePhoto(firestore, ownerUid);
  }

  /** Returns a function that delivers the event of this write. */
  async function writeAvatar(avatarUrl: string | null) {
    const before = await userRef.get();
    await userRef.set({ avatarUrl });
    const after = await userRef.get();
    return () =>
      updateMediaReference({ before, after }, "avatarUrl", userRef.id);
  }

  test("exempts a referenced photo from the clean-up", async () => {
    const url = await savePhoto();
    const deliverAttachment = await writeAvatar(url);

    await deliverAttachment();
    await deleteUnreferencedMedia(firestore, { uploadedBefore: 1 });

    expect(await isPhotoStored(firestore, url)).toBe(true);
  });

  test("deletes a photo whose events are reordered and repeated", async () => {
    const url = await savePhoto();
    const deliverAttachment = await writeAvatar(url);
    const deliverRemoval = await writeAvatar(null);

    await deliverRemoval();
    await deliverRemoval();
    await deliverAttachment();

    expect(await isPhotoStored(firestore, url)).toBe(false);
  });

  test("keeps a photo that is referenced again before the event runs", async () => {
    const url = await savePhoto();
    await writeAvatar(url);
    const deliverRemoval = await writeAvatar(null);
    await writeAvatar(url);

    await deliverRemoval();

    expect(await isPhotoStored(firestore, url)).toBe(true);
  });

  test("keeps a photo that belongs to another of the user's documents", async () => {
    const url = await storePhoto(firestore, userRef.id, "posts/lemons");
    const deliverAttachment = await writeAvatar(url);
    const deliverRemoval = await writeAvatar(null);

    await deliverAttachment();
    await deliverRemoval();

    expect(await isPhotoStored(firestore, url)).toBe(true);
  });

  test("keeps another user's photo", async () => {
    const url = await savePhoto("bob");
    await writeAvatar(url);
    const deliverRemoval = await writeAvatar(null);

    await deliverRemoval();

    expect(await isPhotoStored(firestore, url)).toBe(true);
  });
});
