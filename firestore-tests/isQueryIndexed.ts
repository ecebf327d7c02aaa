import indexConfig from "../firestore.indexes.json";

import type { QueryShape } from "./queries";

const AUTOMATIC_INDEXES = [
  { queryScope: "COLLECTION", order: "ASCENDING" },
  { queryScope: "COLLECTION", order: "DESCENDING" },
  { queryScope: "COLLECTION", arrayConfig: "CONTAINS" },
];

export function listQueryFields(query: QueryShape): string[] {
  const { equals = [], arrayContains, ascending, descending } = query;
  return [...equals, arrayContains, ascending, descending].filter(
    (field) => field !== undefined
  );
}

/** A field inherits the override of its map, and then that of its collection. */
function listSingleFieldIndexes(collection: string, fieldPath: string) {
  const [override] = [fieldPath, fieldPath.split(".")[0], "*"].flatMap((path) =>
    indexConfig.fieldOverrides.filter(
      (each) => each.collectionGroup === collection && each.fieldPath === path
    )
  );
  return (override?.indexes ?? AUTOMATIC_INDEXES).map(
    ({ queryScope, ...mode }) => ({
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })
  );
}

/** Each index in the scope of `query`, as keys like "createdAt DESCENDING". */
function listIndexes(query: QueryShape): string[][] {
  const scope = query.isCollectionGroup ? "COLLECTION_GROUP" : "COLLECTION";
  const compositeIndexes = indexConfig.indexes.filter(
    ({ collectionGroup }) => collectionGroup === query.collection
  );
  const singleFieldIndexes = listQueryFields(query).flatMap((field) =>
    listSingleFieldIndexes(query.collection, field)
  );
  return [...compositeIndexes, ...singleFieldIndexes]
    .filter(({ queryScope }) => queryScope === scope)
    .map(({ fields }) =>
      fields.map(
        ({ fieldPath, order, arrayConfig }) =>
          `${fieldPath} ${order ?? arrayConfig}`
      )
    );
}

/**
 * Firestore merges the indexes that consist of filtered fields followed by the
 * sort field. Together they must contain every field of `query`.
 */
export function isQueryIndexed(query: QueryShape): boolean {
  const { equals = [], arrayContains, ascending, descending } = query;
  const filterKeys = equals.map((field) => `${field} ASCENDING`);
  if (arrayContains) filterKeys.push(`${arrayContains} CONTAINS`);
  const sortKeys: string[] = [];
  if (ascending) sortKeys.push(`${ascending} ASCENDING`);
  if (descending) sortKeys.push(`${descending} DESCENDING`);
  const queryKeys = [...filterKeys, ...sortKeys];

  const indexedKeys = listIndexes(query)
    .filter((index) => index.every((key) => queryKeys.includes(key)))
    .filter((index) => sortKeys.every((key) => key === index.at(-1)))
    .flat();
  return queryKeys.every((key) => indexedKeys.includes(key));
}
