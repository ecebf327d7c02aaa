import { randomUUID } from "node:crypto";

import type { DocumentReference } from "firebase-admin/firestore";

import { cascadeDeletion } from "../../../functions/src/garden/cascade";
import { createTestServer } from "../../support/createTestServer";

// No trigger runs in this project, so a test can repeat and reorder events.
const { firestore, closeConnections } = createTestServer();
let userRef: DocumentReference;

beforeEach(() => {
  userRef = firestore.doc(`users/${randomUUID()}`);
});

afterAll(closeConnections);

describe("cascadeDeletion", () => {
  async function addLogs(userPlantId: string, logCount: number) {
    const batch = firestore.batch();
    for (let at = 0; at < logCount; at += 1) {
      batch.set(userRef.collection("careLogs").doc(), {
        userPlantId,
        type: "water",
        at,
        localDate: "2027-03-10",
        earliestDueDate: null,
      });
    }
    await batch.commit();
  }

  async function runCascade() {
    await cascadeDeletion(userRef, "plants", "basil");
    const logs = await userRef.collection("careLogs").get();
    return logs.docs.map((log) => log.data());
  }

  test("deletes more than one page of children, and no other plant's", async () => {
    await addLogs("basil", 201);
    await addLogs("mint", 1);
    await userRef.collection("plants").doc("basil").set({ deleted: true });

    const logs = await runCascade();

    expect(logs.filter((log) => !log.deleted)).toMatchObject([
      { userPlantId: "mint" },
    ]);
  });

  test("changes nothing when it is repeated", async () => {
    await addLogs("basil", 1);
    await userRef.collection("plants").doc("basil").set({ deleted: true });
    const logs = await runCascade();

    expect(await runCascade()).toEqual(logs);
  });

  test("keeps a child whose parent has not arrived", async () => {
    await addLogs("basil", 1);

    expect(await runCascade()).toMatchObject([{ userPlantId: "basil" }]);
  });
});
