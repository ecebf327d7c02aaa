import { retryRejectedItems } from "@/helpers/database";
import { BackendError } from "@/helpers/errors/BackendError";

import {
  createFakeGardenRemote,
  type FakeGardenRemote,
} from "../../../dev/fakes/createFakeGardenRemote";
import { createBarrier } from "../../../test/support/createBarrier";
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
  buildSpaceUpdate,
  getIds,
} from "../../../test/support/gardenMutations";

const space = buildSpaceCreation();
const plant = buildPlantCreation(space.id);
const log = buildCareLogCreation(plant.id, { at: 2 });
let server: FakeGardenRemote;
let phone: TestPhone;

beforeEach(async () => {
  server = createFakeGardenRemote();
  phone = await createTestPhone({ remote: server });
  await phone.commitMutations(space, plant);
  await phone.syncOnce();
});

afterEach(closeTestPhones);

test("1,000 pending logs are pushed in five batches", async () => {
  await phone.commitMutations(
    ...Array.from({ length: 1000 }, () => buildCareLogCreation(plant.id))
  );
  const commitSpy = jest.spyOn(phone.remote, "commitWrites");

  await phone.syncOnce();

  expect(commitSpy).toHaveBeenCalledTimes(5);
  expect(server.listDocuments("careLogs")).toHaveLength(1000);
});

test("a batch that repeats one applied create is resent as a batch", async () => {
  await phone.commitMutations(log);
  phone.loseNextResponse();
  await phone.syncOnce();
  await phone.commitMutations(
    buildCareLogCreation(plant.id),
    buildCareLogCreation(plant.id)
  );
  const commitSpy = jest.spyOn(phone.remote, "commitWrites");

  await phone.syncOnce();

  expect(commitSpy.mock.calls.map(([writes]) => writes.length)).toEqual([3, 2]);
});

test.each([
  "unauthenticated",
  "accountDisabled",
  "timeout",
  "unreachable",
] as const)(
  "a push that fails with %s leaves its row pending",
  async (code) => {
    jest
      .spyOn(phone.remote, "commitWrites")
      .mockRejectedValue(new BackendError({ code }));
    await phone.commitMutations(log);

    await phone.syncOnce();

    expect(await phone.loadGarden()).toMatchObject({
      careLogs: [{ syncState: "pending" }],
    });
  }
);

describe("undoing a log", () => {
  test("whose create is unsent leaves nothing to send", async () => {
    await phone.commitMutations(log);
    await phone.commitMutations(buildDeletion(log));

    expect(await phone.loadGarden()).toMatchObject({
      plants: [{ lastWatering: null, syncState: "synced" }],
      outboxItems: [],
    });
  });

  test("whose create is in flight sends a tombstone after it", async () => {
    const barrier = createBarrier();
    jest
      .spyOn(phone.remote, "commitWrites")
      .mockImplementationOnce(async (writes) => {
        await barrier.waitForRelease();
        await server.commitWrites(writes);
      });
    await phone.commitMutations(log);
    phone.worker.setOnline(true);
    await barrier.waitForArrival();

    await phone.commitMutations(buildDeletion(log));
    barrier.releaseRequest();
    await phone.worker.requestSync();

    expect(server.getDocument("careLogs", log.id)).toMatchObject({
      deletionReason: "user",
    });
    expect(await phone.loadGarden()).toMatchObject({
      careLogs: [],
      outboxItems: [],
    });
  });
});

describe("when the server denies one log", () => {
  beforeEach(async () => {
    server.denyWrites(({ id, kind }) => id === log.id && kind === "create");
    await phone.commitMutations(log);
  });

  test("it is rejected and later rows sync", async () => {
    await phone.commitMutations(buildCareLogCreation(plant.id, { at: 1 }));

    await phone.syncOnce();

    expect(await phone.loadGarden()).toMatchObject({
      plants: [{ syncState: "rejected" }],
      careLogs: [{ syncState: "rejected" }, { syncState: "synced" }],
    });
  });

  test("it is not sent again automatically", async () => {
    await phone.syncOnce();
    const commitSpy = jest.spyOn(phone.remote, "commitWrites");

    await phone.syncOnce();

    expect(commitSpy).not.toHaveBeenCalled();
  });

  test("it is listed before pending items", async () => {
    await phone.syncOnce();
    await phone.commitMutations({
      kind: "setPhoto",
      target: { type: "avatar" },
      fileName: "a.jpg",
    });

    expect((await phone.loadGarden()).outboxItems).toMatchObject([
      { collection: "careLogs", state: "rejected" },
      { collection: "photo", state: "pending" },
    ]);
  });

  test("a retry sends it again", async () => {
    await phone.syncOnce();
    server.denyWrites(null);

    await retryRejectedItems(phone.database);
    await phone.syncOnce();

    expect(await phone.loadGarden()).toMatchObject({
      careLogs: [{ syncState: "synced" }],
    });
  });

  test("deleting it empties the outbox", async () => {
    await phone.syncOnce();

    await phone.commitMutations(buildDeletion(log));
    await phone.syncOnce();

    expect((await phone.loadGarden()).outboxItems).toEqual([]);
  });

  test("a move is still sent before the deletion of the old space", async () => {
    const roof = buildSpaceCreation();
    await phone.commitMutations(
      buildSpaceUpdate(space.id, { name: "Old balcony" }),
      roof,
      buildPlantUpdate(plant.id, { spaceId: roof.id }),
      buildDeletion(space)
    );
    const commitSpy = jest.spyOn(phone.remote, "commitWrites");

    await phone.syncOnce();

    const singleWrites = commitSpy.mock.calls.slice(1).flat(2);
    expect(getIds(singleWrites)).toEqual(getIds([log, roof, plant, space]));
  });
});

describe("when the server denies a space's edits", () => {
  test("more edits than one batch holds are rejected together", async () => {
    await phone.commitMutations(
      ...Array.from({ length: 201 }, (_, index) =>
        buildSpaceUpdate(space.id, { name: `Space ${index}` })
      ),
      log
    );
    // One denial for the batch, and one for the space alone.
    jest
      .spyOn(phone.remote, "commitWrites")
      .mockRejectedValueOnce(new BackendError({ code: "forbidden" }))
      .mockRejectedValueOnce(new BackendError({ code: "forbidden" }));

    await phone.syncOnce();

    expect(await phone.loadGarden()).toMatchObject({
      spaces: [{ syncState: "rejected" }],
      careLogs: [{ syncState: "synced" }],
    });
  });

  test("an edit made during the denied request is still sent", async () => {
    await phone.commitMutations(buildSpaceUpdate(space.id, { name: "Denied" }));
    server.denyWrites(({ fields }) => fields.name === "Denied");
    jest
      .spyOn(phone.remote, "commitWrites")
      .mockImplementationOnce(server.commitWrites)
      .mockImplementationOnce(async (writes) => {
        await phone.commitMutations(
          buildSpaceUpdate(space.id, { name: "Roof" })
        );
        await server.commitWrites(writes);
      });

    await phone.syncOnce();

    expect(server.getDocument("spaces", space.id)).toMatchObject({
      name: "Roof",
    });
  });
});
