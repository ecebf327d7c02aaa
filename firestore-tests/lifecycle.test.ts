import { randomUUID } from "node:crypto";

import { doc, setDoc, Timestamp, updateDoc } from "firebase/firestore/lite";

import {
  addUpdatedAt,
  buildDocument,
  buildEdit,
  buildTombstone,
  GARDEN_COLLECTIONS,
  getRecordPath,
} from "./documents";
import {
  isAllowed,
  setUpRulesEnvironment,
  USER_PATH,
} from "./setUpRulesEnvironment";

const PAST_TIME = Timestamp.fromMillis(1000);
const clients = setUpRulesEnvironment();

describe.each(GARDEN_COLLECTIONS)("in %s", (collection) => {
  const reference = doc(clients.owner, getRecordPath(collection));
  const serverReference = doc(clients.server, reference.path);
  const document = buildDocument(collection);
  const edit = buildEdit(collection);
  const tombstone = buildTombstone(collection);

  test.each(["createdAt", "updatedAt"])(
    "a create needs the server's %s",
    async (field) => {
      expect(
        await isAllowed(setDoc(reference, { ...document, [field]: PAST_TIME }))
      ).toBe(false);
    }
  );

  test("an id must be a UUID", async () => {
    expect(
      await isAllowed(setDoc(doc(reference.parent, "first"), document))
    ).toBe(false);
  });

  test("a tombstone may arrive before its create", async () => {
    expect(await isAllowed(setDoc(reference, tombstone))).toBe(true);
  });

  test.each([
    ["a repeated create", document],
    ["an edit that changes createdAt", { ...document, ...edit }],
    [
      "an edit that keeps updatedAt",
      { ...document, ...edit, createdAt: PAST_TIME, updatedAt: PAST_TIME },
    ],
    [
      "a tombstone that keeps updatedAt",
      { ...tombstone, updatedAt: PAST_TIME },
    ],
    [
      "a tombstone with content",
      { ...document, ...tombstone, createdAt: PAST_TIME },
    ],
  ])("a live document refuses %s", async (_title, fields) => {
    await setDoc(serverReference, {
      ...document,
      createdAt: PAST_TIME,
      updatedAt: PAST_TIME,
    });

    expect(await isAllowed(setDoc(reference, fields))).toBe(false);
  });

  test.each([
    ["a create", () => setDoc(reference, document)],
    ["an edit", () => updateDoc(reference, edit)],
    ["another tombstone", () => setDoc(reference, tombstone)],
  ])("a tombstone refuses %s", async (_title, sendWrite) => {
    await setDoc(serverReference, tombstone);

    expect(await isAllowed(sendWrite())).toBe(false);
  });
});

describe("a care log", () => {
  const reference = doc(clients.owner, getRecordPath("careLogs"));

  beforeEach(() =>
    setDoc(reference, { ...buildDocument("careLogs"), at: 100 })
  );

  test.each([
    ["an earlier at", { at: 99 }],
    ["the same at", { note: "Edited" }],
    ["another plant", { at: 101, userPlantId: randomUUID() }],
  ])("refuses an update with %s", async (_title, fields) => {
    expect(await isAllowed(updateDoc(reference, addUpdatedAt(fields)))).toBe(
      false
    );
  });

  test.each([
    ["replaced", true],
    ["parentDeleted", false],
  ])(
    "deleted by a client as %s is allowed: %s",
    async (deletionReason, expected) => {
      const tombstone = { ...buildTombstone("careLogs"), deletionReason };

      expect(await isAllowed(setDoc(reference, tombstone))).toBe(expected);
    }
  );
});

test("a profile write needs the server's updatedAt", async () => {
  const request = setDoc(doc(clients.owner, USER_PATH), {
    updatedAt: PAST_TIME,
  });

  expect(await isAllowed(request)).toBe(false);
});
