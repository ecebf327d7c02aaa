import { Timestamp } from "firebase-admin/firestore";

import {
  createEmulatorAccount,
  type EmulatorAccount,
} from "../../support/createEmulatorAccount";
import { createIsolatedProject } from "../../support/createIsolatedProject";
import { createTestServer } from "../../support/createTestServer";
import { getIds } from "../../support/gardenMutations";

let account: EmulatorAccount;

afterEach(() => account.closeConnections());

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
