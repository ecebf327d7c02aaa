import { BackendError } from "@/helpers/errors/BackendError";
import { MAX_NOTE_LENGTH, MINUTE_MS } from "@gharsa/domain";

import {
  createEmulatorAccount,
  type EmulatorAccount,
} from "../../support/createEmulatorAccount";
import {
  createIsolatedProject,
  createProjectId,
} from "../../support/createIsolatedProject";
import { createTestPhone, type TestPhone } from "../../support/createTestPhone";
import {
  buildCareLogCreation,
  buildDeletion,
  buildSpaceCreation,
  buildSpaceUpdate,
  getIds,
} from "../../support/gardenMutations";

import {
  fetchServerDocuments,
  loadConvergedGarden,
  plant,
  setUpTwoPhones,
  syncInOrder,
  tearDownPhones,
} from "./setUpTwoPhones";

const log = buildCareLogCreation(plant.id, { at: 2 });
let account: EmulatorAccount;
let phoneA: TestPhone;
let phoneB: TestPhone;

async function syncBothPhones() {
  await syncInOrder(phoneA, phoneB);
  return loadConvergedGarden(phoneA, phoneB);
}

// No trigger is under test, and their events would delay other test files.
const projectId = createProjectId();

beforeAll(() => createIsolatedProject(projectId));

beforeEach(async () => {
  ({ account, phoneA, phoneB } = await setUpTwoPhones(projectId));
});

afterEach(tearDownPhones);

describe("after the response to a push is lost", () => {
  const roof = buildSpaceCreation({ addedAt: 0 });

  beforeEach(async () => {
    await phoneA.commitMutations(roof, log);
    phoneA.loseNextResponse();
    await syncInOrder(phoneA, phoneB);
  });

  test("the log is sent again and exists once", async () => {
    expect((await phoneA.loadGarden()).careLogs).toMatchObject([
      { syncState: "pending" },
    ]);

    expect(getIds((await syncBothPhones()).careLogs)).toEqual([log.id]);
  });

  test("the retry does not overwrite the other phone's edit", async () => {
    await phoneB.commitMutations(buildSpaceUpdate(roof.id, { name: "Roof" }));
    await phoneB.syncOnce();

    expect((await syncBothPhones()).spaces[0]?.name).toBe("Roof");
  });

  test("the retry does not restore what the other phone deleted", async () => {
    await phoneB.commitMutations(buildDeletion(log));
    await phoneB.syncOnce();

    expect((await syncBothPhones()).careLogs).toEqual([]);
  });

  test("an edit on the same phone still arrives", async () => {
    await phoneA.commitMutations(buildSpaceUpdate(roof.id, { name: "Roof" }));

    expect((await syncBothPhones()).spaces[0]?.name).toBe("Roof");
  });

  test("an undo after a restart deletes the log everywhere", async () => {
    await phoneA.restartApp();
    await phoneA.commitMutations(buildDeletion(log));

    expect(await syncBothPhones()).toMatchObject({
      careLogs: [],
      careDays: [],
    });
  });
});

test("a timed-out create that arrives after its undo is denied", async () => {
  const commitSpy = jest
    .spyOn(phoneA.remote, "commitWrites")
    .mockRejectedValueOnce(new BackendError({ code: "timeout" }));
  await phoneA.commitMutations(log);
  await phoneA.syncOnce();
  const [delayedWrites] = commitSpy.mock.calls[0]!;
  await phoneA.commitMutations(buildDeletion(log));
  await phoneA.syncOnce();

  await expect(
    account.remote.commitWrites(delayedWrites)
  ).rejects.toMatchObject({
    details: { code: "forbidden" },
  });
});

test("a pending log survives a restart", async () => {
  await phoneA.commitMutations(log);

  await phoneA.restartApp();

  expect(getIds((await syncBothPhones()).careLogs)).toEqual([log.id]);
});

test("a pending log survives an expired sign-in", async () => {
  await phoneA.commitMutations(log);
  await account.backend.auth.signOut();
  await phoneA.syncOnce();
  expect((await phoneA.loadGarden()).careLogs).toMatchObject([
    { syncState: "pending" },
  ]);

  await account.signIn();

  expect(getIds((await syncBothPhones()).careLogs)).toEqual([log.id]);
});

test("a second account on a phone neither sees nor sends the first one's logs", async () => {
  await phoneA.commitMutations(log);
  await phoneA.closeApp();
  const otherAccount = await createEmulatorAccount({ projectId });
  const samePhone = await createTestPhone({
    ...otherAccount,
    storage: phoneA.storage,
  });

  await samePhone.syncOnce();

  expect(await samePhone.loadGarden()).toMatchObject({
    plants: [],
    careDays: [],
    outboxItems: [],
  });
  expect(await fetchServerDocuments(otherAccount.remote, "careLogs")).toEqual(
    {}
  );
  expect(await fetchServerDocuments(account.remote, "careLogs")).toEqual({});
  await otherAccount.closeConnections();
});

test("a log from a clock that is 10 minutes fast syncs, and hides no later log", async () => {
  await phoneA.commitMutations(
    buildCareLogCreation(plant.id, { at: Date.now() + 10 * MINUTE_MS })
  );
  await syncBothPhones();

  await phoneA.commitMutations(
    buildCareLogCreation(plant.id, { at: Date.now() })
  );

  expect((await syncBothPhones()).careLogs).toHaveLength(2);
});

test("a log that the rules deny is rejected and does not block the next", async () => {
  // The schema counts code points, and the rules count UTF-16 units.
  const note = "🌱".repeat(MAX_NOTE_LENGTH);
  await phoneA.commitMutations(
    buildCareLogCreation(plant.id, { at: 1, note }),
    log
  );

  await phoneA.syncOnce();

  expect((await phoneA.loadGarden()).careLogs).toMatchObject([
    { id: log.id, syncState: "synced" },
    { note, syncState: "rejected" },
  ]);
});
