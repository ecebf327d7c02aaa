import indexConfig from "../firestore.indexes.json";

import { GARDEN_COLLECTIONS } from "./documents";

const PULLED_COLLECTIONS = [
  ...GARDEN_COLLECTIONS,
  "catalogPlants",
  "dailyTips",
];

// Each pull and cascade query uses one field, so it needs that field's automatic
// index. The emulator would still run it after an override removed the index.
test.each([
  ...PULLED_COLLECTIONS.map((collection) => [collection, "updatedAt"]),
  ["plants", "spaceId"],
  ["careLogs", "userPlantId"],
  ["growthEntries", "userPlantId"],
])("%s keeps its automatic index on %s", (collection, field) => {
  const overrides = indexConfig.fieldOverrides.filter(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collection && [field, "*"].includes(fieldPath)
  );

  expect(overrides).toEqual([]);
});
