import { loadRestoreState } from "@/helpers/database";
import { BackendError } from "@/helpers/errors/BackendError";

import {
  createFakeGardenRemote,
  type FakeGardenRemote,
} from "../../../dev/fakes/createFakeGardenRemote";
import {
  closeTestPhones,
  createTestPhone,
  type TestPhone,
} from "../../../test/support/createTestPhone";
import {
  buildCareLogCreation,
  buildDeletion,
  buildPlantCreation,
  buildPlantUpdate,
  buildSpaceCreation,
  type Creation,
  getIds,
} from "../../../test/support/gardenMutations";

import { PULL_PAGE_SIZE } from "./pullCollection";
import { pullGarden } from "./pullGarden";

const space = buildSpaceCreation();
const plant = buildPlantCreation(space.id);
let server: FakeGardenRemote;
let phone: TestPhone;

function writeOnServer({ collection, id, record }: Creation, fields = {}) {
  server.setDocument(collection, id, { ...record, ...fields });
}

function pullChanges() {
  return pullGarden(phone.database, server);
}

beforeEach(async () => {
  server = createFakeGardenRemote();
  phone = await createTestPhone({ remote: server });
  writeOnServer(space);
  writeOnServer(plant);
});

afterEach(closeTestPhones);

describe("after the first pull", () => {
  const onChange = jest.fn();

  beforeEach(async () => {
    await phone.syncOnce();
    onChange.mockClear();
    phone.database.subscribe(onChange);
  });

  test("a sync with no changes notifies no subscriber", async () => {
    await phone.commitMutations({
      kind: "updateProfile",
      fields: { language: "ar" },
    });
    await phone.syncOnce();
    onChange.mockClear();

    await phone.syncOnce();

    expect(onChange).not.toHaveBeenCalled();
  });

  test("a pending edit stays on top of a pulled document", async () => {
    await phone.commitMutations(
      buildPlantUpdate(plant.id, { nickname: "Local" })
    );
    writeOnServer(plant, { nickname: "Remote", container: "large" });

    await pullChanges();

    expect((await phone.loadGarden()).plants).toMatchObject([
      { nickname: "Local", container: "large", syncState: "pending" },
    ]);
  });

  test("a pulled edit does not restore a pending deletion", async () => {
    await phone.commitMutations(buildDeletion(plant));
    writeOnServer(plant, { nickname: "Remote" });

    await pullChanges();

    expect((await phone.loadGarden()).plants).toEqual([]);
  });

  test("a space's tombstone hides and reports its plants", async () => {
    server.setDocument("spaces", space.id, { deleted: true });

    await pullChanges();

    expect((await phone.loadGarden()).plants).toEqual([]);
    expect(onChange).toHaveBeenCalledWith(
      expect.objectContaining({ plantIds: [plant.id] }),
      "sync"
    );
  });

  test("a document that fails its schema is skipped", async () => {
    const validLog = buildCareLogCreation(plant.id);
    writeOnServer(buildCareLogCreation(plant.id), { type: "prune" });
    writeOnServer(validLog);

    await pullChanges();

    expect(getIds((await phone.loadGarden()).careLogs)).toEqual([validLog.id]);
  });
});

describe("restoring more than one page", () => {
  const totalRowCount = PULL_PAGE_SIZE + 3;

  async function syncUntilSecondPage() {
    jest
      .spyOn(phone.remote, "fetchPage")
      .mockImplementationOnce(server.fetchPage)
      .mockRejectedValueOnce(new BackendError({ code: "unreachable" }));
    await phone.syncOnce();
  }

  beforeEach(() => {
    for (let index = 0; index <= PULL_PAGE_SIZE; index += 1) {
      writeOnServer(buildCareLogCreation(plant.id));
    }
  });

  test("reports progress after each page", async () => {
    await phone.syncOnce();

    const rowCounts = new Set(
      phone.statuses.map((status) => status.restoredRowCount)
    );
    expect([...rowCounts]).toEqual([0, 500, 501, 502, 503]);
    expect(phone.statuses.at(-1)).toMatchObject({
      totalRowCount,
      hasRestored: true,
    });
  });

  test("is unfinished after a failure, and shows no plant without its history", async () => {
    await syncUntilSecondPage();

    expect(await loadRestoreState(phone.database)).toBe(false);
    expect((await phone.loadGarden()).plants).toEqual([]);
  });

  test("resumes from the stored cursor after a restart", async () => {
    await syncUntilSecondPage();
    await phone.restartApp();
    const fetchSpy = jest.spyOn(phone.remote, "fetchPage").mockClear();

    await phone.syncOnce();

    expect(await fetchSpy.mock.results[0]?.value).toHaveLength(1);
  });

  test("stays finished after a restart", async () => {
    await phone.syncOnce();

    await phone.restartApp();

    expect(await loadRestoreState(phone.database)).toBe(true);
  });
});
