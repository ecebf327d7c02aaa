import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import indexConfig from "../firestore.indexes.json";

import { isQueryIndexed, listQueryFields } from "./isQueryIndexed";
import { QUERIES_BY_FILE } from "./queries";

const REPOSITORY_ROOT = path.join(__dirname, "..");
const SOURCE_DIRECTORIES = ["functions/src", "scripts/admin", "src"];
/** Captures the field where it is a string literal. */
const CLAUSE_PATTERN =
  /\b(?:where|orderBy|buildPageConstraints)\((?:\s*\[?"([^"]+)")?/g;

function listSourceFiles(): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true }).map(
      (file) => `${directory}/${file}`.replaceAll(path.sep, "/")
    )
  ).filter((file) => /(?<!\.test)\.tsx?$/.test(file));
}

function findClauses(file: string): RegExpMatchArray[] {
  const source = readFileSync(path.join(REPOSITORY_ROOT, file), "utf8");
  return [...source.matchAll(CLAUSE_PATTERN)];
}

// The emulator runs a query without its index, so queries.ts lists each one.
// If these tests fail, describe the new or changed query there.
describe("queries.ts", () => {
  it("counts every filter and ordering in the source", () => {
    const sourceCounts = listSourceFiles()
      .map((file) => [file, findClauses(file).length] as const)
      .filter(([, clauseCount]) => clauseCount > 0);
    const listedCounts = Object.entries(QUERIES_BY_FILE).map(
      ([file, { clauseCount }]) => [file, clauseCount]
    );

    expect(Object.fromEntries(listedCounts)).toEqual(
      Object.fromEntries(sourceCounts)
    );
  });

  it.each(Object.entries(QUERIES_BY_FILE))(
    "lists every field that %s queries",
    (file, { queries }) => {
      const sourceFields = findClauses(file).flatMap(
        ([, field]) => field ?? []
      );

      expect(queries.flatMap(listQueryFields)).toEqual(
        expect.arrayContaining(sourceFields)
      );
    }
  );
});

describe("firestore.indexes.json", () => {
  it.each(Object.entries(QUERIES_BY_FILE))(
    "has an index for every query of %s",
    (_file, { queries }) => {
      expect(queries.filter((query) => !isQueryIndexed(query))).toEqual([]);
    }
  );

  it.each(["authCodes", "rateLimits", "weatherCells"])(
    "has a TTL policy on the unindexed expiresAt of %s",
    (collectionGroup) => {
      expect(indexConfig.fieldOverrides).toContainEqual({
        collectionGroup,
        fieldPath: "expiresAt",
        ttl: true,
        indexes: [],
      });
    }
  );
});

describe("isQueryIndexed", () => {
  it.each([
    [
      "a missing composite index",
      { collection: "plants", equals: ["spaceId"], ascending: "updatedAt" },
    ],
    [
      "a composite index in the other direction",
      { collection: "posts", equals: ["hidden"], ascending: "createdAt" },
    ],
    [
      "a missing collection group index",
      { collection: "plants", isCollectionGroup: true, equals: ["spaceId"] },
    ],
    ["an exempt field", { collection: "variants", equals: ["bytes"] }],
    [
      "a field of an exempt map",
      { collection: "catalogPlants", equals: ["guideEn.summary"] },
    ],
    ["an exempt collection", { collection: "importedContent", equals: ["id"] }],
  ])("detects %s", (_description, query) => {
    expect(isQueryIndexed(query)).toBe(false);
  });
});
