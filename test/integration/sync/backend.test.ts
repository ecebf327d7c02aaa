import { Timestamp } from "firebase-admin/firestore";

import {
  createEmulatorAccount,
  type EmulatorAccount,
} from "../../support/createEmulatorAccount";
import { createIsolatedProject } from "../../support/createIsolatedProject";
import { createTestServer } from "../../support/createTestServer";
import { getIds } from "../../support/gardenMutations";
import { waitForAssertion } from "../../support/waitForAssertion";

let account: EmulatorAccount;

afterEach(() => account.closeConnections());

test.each([
  ["moderator", "moderator"],
  ["admin", null],
  [undefined, null],
])("the role claim %s is read as %s", async (role, expectedRole) => {
  account = await createEmulatorAccount({ claims: { role } });

  expect(await account.backend.auth.refreshRole()).toBe(expectedRole);
});

test("a subscriber receives the account, and null after sign-out", async () => {
  account = await createEmulatorAccount();
  const uids: (string | null)[] = [];
  account.backend.auth.subscribe((signedIn) =>
    uids.push(signedIn && signedIn.uid)
  );
  await waitForAssertion(() => expect(uids).toEqual([account.uid]));

  await account.backend.auth.signOut();

  await waitForAssertion(() => expect(uids).toEqual([account.uid, null]));
});

test("a callable's refusal arrives with its details", async () => {
  account = await createEmulatorAccount();

  await expect(
    account.backend.callFunction("getWeather", { lat: 91, lon: 0 })
  ).rejects.toMatchObject({
    name: "BackendError",
    details: { code: "invalidInput", field: "lat" },
  });
});

test("the garden of a user who is not signed in fails as unauthenticated", async () => {
  account = await createEmulatorAccount();

  await expect(
    account.backend.createGardenRemote("bob").fetchProfile()
  ).rejects.toMatchObject({
    details: { code: "unauthenticated" },
  });
});

describe("fetchPage", () => {
  const updatedAt = new Timestamp(1000, 123_456_000);

  async function publishTips(updatedAtById: Record<string, unknown>) {
    const server = createTestServer();
    const { projectId } = await createIsolatedProject(server.projectId);
    await server.storeDocuments(
      "dailyTips",
      Object.entries(updatedAtById).map(([id, value]) => ({
        id,
        updatedAt: value,
      }))
    );
    await server.closeConnections();
    account = await createEmulatorAccount({ projectId });
    return account.backend.catalogRemote;
  }

  test("continues inside a group of documents with one timestamp", async () => {
    const remote = await publishTips({
      a: new Timestamp(2000, 0),
      b: updatedAt,
      c: updatedAt,
      d: updatedAt,
    });

    const firstPage = await remote.fetchPage("dailyTips", null, 2);
    const secondPage = await remote.fetchPage("dailyTips", firstPage[1]!, 2);

    expect(getIds([...firstPage, ...secondPage])).toEqual(["b", "c", "d", "a"]);
  });

  test("ignores a document whose updatedAt is not a timestamp", async () => {
    const remote = await publishTips({ a: 1, b: updatedAt, c: "today" });

    expect(getIds(await remote.fetchPage("dailyTips", null, 10))).toEqual([
      "b",
    ]);
  });
});
