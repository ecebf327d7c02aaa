import { MAX_UPLOADS_PER_DAY, UTC_DAY_MS } from "@gharsa/domain";

import { createMediaFunctions } from "../../../functions/src/media/createMediaFunctions";
import { attachMedia } from "../../../functions/src/media/mediaStorage";
import { createSolidImage } from "../../support/createSolidImage";
import {
  createTestServer,
  getErrorDetails,
  runCallable,
  SCHEDULED_EVENT,
  type TestServer,
} from "../../support/createTestServer";
import { isPhotoStored } from "../../support/storedPhotos";

jest.mock("firebase-functions/logger");

const OWNER_UID = "salma";

let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.closeConnections());

async function uploadPhoto() {
  const file = await createSolidImage(40, 30).jpeg().toBuffer();
  const { url } = await runCallable(
    createMediaFunctions(server).uploadMedia,
    { base64: file.toString("base64") },
    { uid: OWNER_UID }
  );
  return url;
}

function removePhoto(url: string, uid = OWNER_UID) {
  return runCallable(
    createMediaFunctions(server).removeMedia,
    { url },
    { uid }
  );
}

function attachPhoto(url: string, ownerUid = OWNER_UID) {
  return attachMedia(server.firestore, {
    url,
    ownerUid,
    documentPath: `users/${ownerUid}`,
  });
}

function isStored(url: string) {
  return isPhotoStored(server.firestore, url);
}

/** Includes documents that exist only as the parent of a variant. */
function listMediaDocuments() {
  return server.firestore.collection("media").listDocuments();
}

async function runCleanUpAfter(days: number) {
  server.advanceClock(days * UTC_DAY_MS);
  await createMediaFunctions(server).cleanUpMedia.run(SCHEDULED_EVENT);
}

describe("uploadMedia", () => {
  it("accepts the 200th upload of a day and refuses the next", async () => {
    await uploadPhoto();
    const [counterRef] = await server.firestore
      .collection("rateLimits")
      .listDocuments();
    await counterRef!.update({ requestCount: MAX_UPLOADS_PER_DAY - 1 });

    expect(await getErrorDetails(uploadPhoto())).toBeNull();
    expect(await getErrorDetails(uploadPhoto())).toEqual({
      code: "mediaDailyLimit",
    });
  });
});

describe("removeMedia", () => {
  it("leaves no document of the photo", async () => {
    await removePhoto(await uploadPhoto());

    expect(await listMediaDocuments()).toHaveLength(0);
  });

  it("can be repeated", async () => {
    const url = await uploadPhoto();
    await removePhoto(url);

    expect(await removePhoto(url)).toBeNull();
  });

  it("refuses a photo that a document shows", async () => {
    const url = await uploadPhoto();
    await attachPhoto(url);

    expect(await getErrorDetails(removePhoto(url))).toEqual({
      code: "forbidden",
    });
  });

  it("refuses another user and keeps the photo", async () => {
    const url = await uploadPhoto();

    expect(await getErrorDetails(removePhoto(url, "omar"))).toEqual({
      code: "forbidden",
    });
    expect(await isStored(url)).toBe(true);
  });
});

describe("attachMedia", () => {
  it("does not restore a removed photo", async () => {
    const url = await uploadPhoto();
    await removePhoto(url);

    await attachPhoto(url);

    expect(await listMediaDocuments()).toHaveLength(0);
  });
});

describe("cleanUpMedia", () => {
  it("deletes an unreferenced upload only after 30 days", async () => {
    const url = await uploadPhoto();

    await runCleanUpAfter(30);
    expect(await isStored(url)).toBe(true);
    await runCleanUpAfter(1);
    expect(await listMediaDocuments()).toHaveLength(0);
  });

  it("keeps a photo that its owner attached", async () => {
    const url = await uploadPhoto();
    await attachPhoto(url);

    await runCleanUpAfter(31);

    expect(await isStored(url)).toBe(true);
  });

  it("deletes a photo that only another user tried to attach", async () => {
    const url = await uploadPhoto();
    await attachPhoto(url, "omar");

    await runCleanUpAfter(31);

    expect(await isStored(url)).toBe(false);
  });
});
