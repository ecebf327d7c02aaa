import type { PhotoTarget } from "@/helpers/database";

import type { EmulatorAccount } from "../../support/createEmulatorAccount";
import { createSolidImage } from "../../support/createSolidImage";
import type { TestPhone } from "../../support/createTestPhone";
import {
  buildCareLogCreation,
  buildDeletion,
  buildGrowthEntryCreation,
  buildPlantCreation,
  buildPlantUpdate,
  buildSpaceCreation,
  type Creation,
} from "../../support/gardenMutations";
import { waitForAssertion } from "../../support/waitForAssertion";

import {
  fetchServerDocuments,
  loadConvergedGarden,
  plant,
  setUpTwoPhones,
  space,
  syncInOrder,
  tearDownPhones,
} from "./setUpTwoPhones";

const log = buildCareLogCreation(plant.id, { note: "Private" });
const entry = buildGrowthEntryCreation(plant.id);
let account: EmulatorAccount;
let phoneA: TestPhone;
let phoneB: TestPhone;

/** Waits until the server has deleted `records`, and returns the synced garden. */
async function waitForTombstones(...records: Creation[]) {
  for (const { collection, id } of records) {
    await waitForAssertion(async () =>
      expect(
        await fetchServerDocuments(account.remote, collection)
      ).toMatchObject({
        [id]: { deleted: true },
      })
    );
  }
  await syncInOrder(phoneA, phoneB);
  return loadConvergedGarden(phoneA, phoneB);
}

/** Sets the photo on phone A, and returns its URL once phone B shows it. */
async function syncPhoto(target: PhotoTarget): Promise<string> {
  const jpeg = await createSolidImage(40, 30).jpeg().toBuffer();
  const fileName = await phoneA.photoFiles.saveFile(
    `data:image/jpeg;base64,${jpeg.toString("base64")}`
  );
  await phoneA.commitMutations({ kind: "setPhoto", target, fileName });
  await phoneA.goOnline();
  await waitForAssertion(() =>
    expect(phoneA.photoFiles.listFileNames()).toEqual([])
  );
  await phoneB.syncOnce();
  const { profile, growthEntries } = await phoneB.loadGarden();
  return (
    target.type === "avatar" ? profile.avatarUrl : growthEntries[0]?.photoUrl
  )!;
}

async function fetchPhotoStatus(url: string): Promise<number> {
  return (await fetch(account.media.resolveUri(url, "thumbnail"))).status;
}

beforeEach(async () => {
  ({ account, phoneA, phoneB } = await setUpTwoPhones());
});

afterEach(tearDownPhones);

test("a deleted plant's history is erased, and its care day stays", async () => {
  await phoneA.commitMutations(log, entry);
  await phoneA.syncOnce();

  await phoneA.commitMutations(buildDeletion(plant));
  await phoneA.syncOnce();

  expect((await waitForTombstones(log, entry)).careDays).toHaveLength(1);
  const serverLogs = await fetchServerDocuments(account.remote, "careLogs");
  expect(serverLogs[log.id]).not.toHaveProperty("note");
});

test("history that arrives after its plant's deletion is deleted", async () => {
  await phoneA.commitMutations(buildDeletion(plant));
  await phoneB.commitMutations(
    buildPlantUpdate(plant.id, { nickname: "Roro" }),
    log,
    entry
  );

  await syncInOrder(phoneA, phoneB);

  expect((await waitForTombstones(log, entry)).plants).toEqual([]);
});

test.each(["before", "after"])(
  "a plant that arrives %s its space's deletion is deleted",
  async (order) => {
    const newPlant = buildPlantCreation(space.id);
    const newLog = buildCareLogCreation(newPlant.id);
    await phoneA.commitMutations(buildDeletion(space));
    await phoneB.commitMutations(newPlant, newLog);

    await syncInOrder(
      ...(order === "before" ? [phoneB, phoneA] : [phoneA, phoneB])
    );

    expect((await waitForTombstones(newPlant, newLog)).plants).toEqual([]);
  }
);

test("a plant moved into a deleted space is deleted", async () => {
  const roof = buildSpaceCreation();
  await phoneA.commitMutations(roof);
  await syncInOrder(phoneA, phoneB);
  await phoneA.commitMutations(buildDeletion(roof));
  await phoneB.commitMutations(
    buildPlantUpdate(plant.id, { spaceId: roof.id })
  );

  await syncInOrder(phoneA, phoneB);

  expect((await waitForTombstones(plant)).plants).toEqual([]);
});

test.each([entry, space])(
  "a deletion in $collection removes the entry's photo",
  async (record) => {
    await phoneA.commitMutations(entry);
    const url = await syncPhoto({ type: "growthEntry", id: entry.id });
    expect(await fetchPhotoStatus(url)).toBe(200);

    await phoneA.commitMutations(buildDeletion(record));

    await waitForAssertion(async () =>
      expect(await fetchPhotoStatus(url)).toBe(404)
    );
  }
);

test("replacing the avatar removes only the previous photo", async () => {
  const previousUrl = await syncPhoto({ type: "avatar" });

  const url = await syncPhoto({ type: "avatar" });

  await waitForAssertion(async () =>
    expect(await fetchPhotoStatus(previousUrl)).toBe(404)
  );
  expect(await fetchPhotoStatus(url)).toBe(200);
});
