import { discardRejectedPhoto, retryRejectedItems } from "@/helpers/database";
import { BackendError } from "@/helpers/errors/BackendError";

import {
  createFakeGardenRemote,
  type FakeGardenRemote,
} from "../../../dev/fakes/createFakeGardenRemote";
import {
  createFakeMediaStore,
  type FakeMediaStore,
} from "../../../dev/fakes/createFakeMediaStore";
import { createBarrier } from "../../../test/support/createBarrier";
import {
  closeTestPhones,
  createTestPhone,
  type TestPhone,
} from "../../../test/support/createTestPhone";
import {
  buildCareLogCreation,
  buildDeletion,
  buildEntryPhotoMutation,
  buildGrowthEntryCreation,
  buildPlantCreation,
  buildSpaceCreation,
} from "../../../test/support/gardenMutations";
import { waitForAssertion } from "../../../test/support/waitForAssertion";

const JPEG_DATA_URI = "data:image/jpeg;base64,/9j/4AAQ";
const OLD_URL = `/serveMedia/${"a".repeat(32)}`;
const space = buildSpaceCreation();
const plant = buildPlantCreation(space.id);
const entry = buildGrowthEntryCreation(plant.id, { photoUrl: OLD_URL });
let server: FakeGardenRemote;
let mediaServer: FakeMediaStore;
let uploadMock: jest.Mock;
let phone: TestPhone;
let fileName: string;

async function loadEntryPhoto() {
  return (await phone.loadGarden()).growthEntries[0]?.photo;
}

function waitForFileDeletion() {
  return waitForAssertion(() =>
    expect(phone.photoFiles.listFileNames()).toEqual([])
  );
}

async function syncUntilRejected() {
  await phone.goOnline();
  await waitForAssertion(async () =>
    expect((await phone.loadGarden()).outboxItems).toMatchObject([
      { state: "rejected" },
    ])
  );
}

async function startSuspendedUpload() {
  const barrier = createBarrier();
  uploadMock.mockImplementationOnce(async (file) => {
    const response = await mediaServer.upload(file);
    await barrier.waitForRelease();
    return response;
  });
  await phone.goOnline();
  await barrier.waitForArrival();
  return barrier;
}

beforeEach(async () => {
  server = createFakeGardenRemote();
  mediaServer = createFakeMediaStore();
  uploadMock = jest.fn(mediaServer.upload);
  phone = await createTestPhone({
    remote: server,
    media: { ...mediaServer, upload: uploadMock },
  });
  fileName = await phone.photoFiles.saveFile(JPEG_DATA_URI);
  await phone.commitMutations(
    space,
    plant,
    entry,
    buildEntryPhotoMutation(entry.id, fileName)
  );
});

afterEach(closeTestPhones);

test("a queued photo shows at once, as pending", async () => {
  expect(await loadEntryPhoto()).toEqual({
    source: "local",
    fileName,
    syncState: "pending",
  });
});

test("an uploaded photo's URL syncs and replaces its file", async () => {
  await phone.goOnline();
  await waitForFileDeletion();

  const [url] = mediaServer.listUrls();
  expect(await loadEntryPhoto()).toEqual({ source: "remote", url });
  expect(server.getDocument("growthEntries", entry.id)?.photoUrl).toBe(url);
});

test("the file stays while its row has not synced", async () => {
  server.denyWrites(({ collection }) => collection === "growthEntries");

  await syncUntilRejected();

  expect(mediaServer.listUrls()).toHaveLength(1);
  expect(await loadEntryPhoto()).toMatchObject({ source: "local" });
  expect(phone.photoFiles.listFileNames()).toEqual([fileName]);
});

test("a failed upload is retried after a restart", async () => {
  uploadMock.mockRejectedValue(new BackendError({ code: "timeout" }));
  await phone.goOnline();
  await waitForAssertion(() => expect(uploadMock).toHaveBeenCalled());

  await phone.restartApp();
  uploadMock.mockImplementation(mediaServer.upload);
  await phone.goOnline();
  await waitForFileDeletion();

  expect(mediaServer.listUrls()).toHaveLength(1);
});

test("a failing upload does not block a later photo", async () => {
  uploadMock.mockImplementation(async (file) => {
    if (JPEG_DATA_URI.endsWith(file.base64)) {
      throw new BackendError({ code: "timeout" });
    }
    return mediaServer.upload(file);
  });
  await phone.commitMutations({
    kind: "setPhoto",
    target: { type: "avatar" },
    fileName: await phone.photoFiles.saveFile(`${JPEG_DATA_URI}AAAA`),
  });

  await phone.goOnline();

  await waitForAssertion(async () =>
    expect((await phone.loadGarden()).profile.avatar).toMatchObject({
      source: "remote",
    })
  );
});

test("a slow upload does not delay a care log", async () => {
  await startSuspendedUpload();

  await phone.commitMutations(buildCareLogCreation(plant.id));
  await phone.worker.requestSync();

  expect(server.listDocuments("careLogs")).toHaveLength(1);
});

test("a photo removed during its upload is removed from the server", async () => {
  const barrier = await startSuspendedUpload();

  await phone.commitMutations(buildEntryPhotoMutation(entry.id, null));
  barrier.releaseRequest();

  await waitForAssertion(() => expect(mediaServer.listUrls()).toEqual([]));
  expect(await loadEntryPhoto()).toBeNull();
});

test.each([entry, plant, space])(
  "a deletion in $collection deletes the file offline",
  async (record) => {
    await phone.commitMutations(buildDeletion(record));

    await waitForFileDeletion();
    expect(uploadMock).not.toHaveBeenCalled();
  }
);

test.each([
  "mediaNotAnImage",
  "mediaTooLarge",
  "mediaTooManyPixels",
  "mediaDailyLimit",
] as const)(
  "a photo refused with %s is rejected and not retried",
  async (code) => {
    uploadMock.mockRejectedValueOnce(new BackendError({ code }));
    await syncUntilRejected();

    await phone.restartApp();
    await phone.goOnline();

    expect(await phone.loadGarden()).toMatchObject({
      growthEntries: [{ photo: { fileName, syncState: "rejected" } }],
      outboxItems: [
        { collection: "photo", plantId: plant.id, refusalCode: code },
      ],
    });
    expect(uploadMock).toHaveBeenCalledTimes(1);
  }
);

test("a photo whose file is missing is rejected", async () => {
  await phone.photoFiles.deleteFile(fileName);

  await syncUntilRejected();

  expect(await loadEntryPhoto()).toMatchObject({ syncState: "rejected" });
});

describe("a rejected photo", () => {
  beforeEach(async () => {
    uploadMock.mockRejectedValueOnce(
      new BackendError({ code: "mediaDailyLimit" })
    );
    await syncUntilRejected();
  });

  test("uploads on a retry", async () => {
    await retryRejectedItems(phone.database);

    await waitForFileDeletion();
    expect(mediaServer.listUrls()).toHaveLength(1);
  });

  test("leaves the previous photo when it is discarded", async () => {
    await discardRejectedPhoto(phone.database, {
      type: "growthEntry",
      id: entry.id,
    });

    await waitForFileDeletion();
    expect(await loadEntryPhoto()).toEqual({ source: "remote", url: OLD_URL });
  });
});
