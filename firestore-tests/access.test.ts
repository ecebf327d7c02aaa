import { collectionGroup, getDocs, setDoc } from "firebase/firestore/lite";

import {
  createAccessProbes,
  NO_ACCESS,
  OWNER,
  SIGNED_IN,
} from "./createAccessProbes";
import {
  addUpdatedAt,
  buildDocument,
  buildEdit,
  buildTombstone,
  GARDEN_COLLECTIONS,
  getRecordPath,
} from "./documents";
import {
  OWNER_UID,
  setUpRulesEnvironment,
  USER_PATH,
} from "./setUpRulesEnvironment";

const { findAllowedActors, getAccessMatrix } = createAccessProbes(
  setUpRulesEnvironment()
);

test("only the owner reads and writes a profile, and nobody lists or deletes one", async () => {
  const matrix = await getAccessMatrix(
    USER_PATH,
    addUpdatedAt({ displayName: "Mona" })
  );

  expect(matrix).toEqual({
    ...NO_ACCESS,
    get: OWNER,
    create: OWNER,
    update: OWNER,
  });
});

describe.each(GARDEN_COLLECTIONS)("in %s", (collection) => {
  const path = getRecordPath(collection);

  test("only the owner reads and writes, and nobody hard-deletes", async () => {
    const matrix = await getAccessMatrix(
      path,
      buildDocument(collection),
      buildEdit(collection)
    );

    expect(matrix).toEqual({
      get: OWNER,
      list: OWNER,
      create: OWNER,
      update: OWNER,
      delete: [],
    });
  });

  test("only the owner writes a tombstone", async () => {
    const actors = await findAllowedActors(
      path,
      buildDocument(collection),
      (reference) => setDoc(reference, buildTombstone(collection))
    );

    expect(actors).toEqual(OWNER);
  });

  test("nobody queries across users", async () => {
    const actors = await findAllowedActors(
      path,
      buildDocument(collection),
      ({ firestore }) => getDocs(collectionGroup(firestore, collection))
    );

    expect(actors).toEqual([]);
  });
});

test.each(["catalogPlants/basil", "dailyTips/water-early"])(
  "every signed-in user reads %s, and nobody writes it",
  async (path) => {
    const matrix = await getAccessMatrix(path, addUpdatedAt({}));

    expect(matrix).toEqual({ ...NO_ACCESS, get: SIGNED_IN, list: SIGNED_IN });
  }
);

test.each([
  `authCodes/${OWNER_UID}`,
  `rateLimits/${OWNER_UID}`,
  "weatherCells/30.0_31.2",
  "media/photo",
  "media/photo/variants/full",
  `${USER_PATH}/unknown/document`,
  `unknown/${OWNER_UID}`,
])("no client reads or writes %s", async (path) => {
  const matrix = await getAccessMatrix(
    path,
    addUpdatedAt({ ownerUid: OWNER_UID })
  );

  expect(matrix).toEqual(NO_ACCESS);
});
