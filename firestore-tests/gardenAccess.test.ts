import { collectionGroup, getDocs, setDoc } from "firebase/firestore/lite";

import { createAccessProbes, NO_ACCESS, OWNER } from "./createAccessProbes";
import {
  addUpdatedAt,
  buildDocument,
  buildEdit,
  buildTombstone,
  GARDEN_COLLECTIONS,
  getRecordPath,
} from "./documents";
import { setUpRulesEnvironment, USER_PATH } from "./setUpRulesEnvironment";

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
