import { randomUUID } from "node:crypto";

import { deleteDoc, doc, setDoc, writeBatch } from "firebase/firestore/lite";

import {
  addUpdatedAt,
  buildDocument,
  GARDEN_COLLECTIONS,
  getRecordPath,
} from "./documents";
import {
  isAllowed,
  OWNER_UID,
  setUpRulesEnvironment,
  USER_PATH,
} from "./setUpRulesEnvironment";

const MARKER_PATH = `deletedUsers/${OWNER_UID}`;

const clients = setUpRulesEnvironment();

test("a batch of 200 records stays within the limit of document lookups", async () => {
  const batch = writeBatch(clients.owner);
  for (let index = 0; index < 50; index += 1) {
    for (const collection of GARDEN_COLLECTIONS) {
      batch.set(
        doc(clients.owner, USER_PATH, collection, randomUUID()),
        buildDocument(collection)
      );
    }
  }

  expect(await isAllowed(batch.commit())).toBe(true);
});

describe.each([
  ["a live account may", false],
  ["a deleted account may not", true],
])("%s", (_title, isDeleted) => {
  beforeEach(async () => {
    if (isDeleted) await setDoc(doc(clients.server, MARKER_PATH), {});
  });

  test.each([
    ["the profile", USER_PATH, addUpdatedAt({ displayName: "Salma" })],
    ...GARDEN_COLLECTIONS.map((collection) => [
      collection,
      getRecordPath(collection),
      buildDocument(collection),
    ]),
  ])("write %s", async (_name, path, fields) => {
    expect(await isAllowed(setDoc(doc(clients.owner, path), fields))).toBe(
      !isDeleted
    );
  });

  test.each([
    `${USER_PATH}/blockedUsers/bob`,
    `follows/${OWNER_UID}_bob`,
    `posts/post/likes/${OWNER_UID}`,
  ])("delete %s", async (path) => {
    expect(await isAllowed(deleteDoc(doc(clients.owner, path)))).toBe(
      !isDeleted
    );
  });
});
