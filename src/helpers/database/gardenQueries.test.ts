import { createSqlJsStorage } from "@/test-utils/createSqlJsStorage";
import type { CareLog } from "@gharsa/domain";

import {
  buildCareLogCreation,
  buildEntryPhotoMutation,
  buildGrowthEntryCreation,
  buildPlantCreation,
  buildSpaceCreation,
  getIds,
} from "../../../test/support/gardenMutations";

import {
  commitMutations,
  type GardenDatabase,
  loadGrowthEntries,
  loadPlantSummaries,
  openGardenDatabase,
} from ".";

const PHOTO_URL = `/serveMedia/${"a".repeat(32)}`;
const space = buildSpaceCreation();
const plant = buildPlantCreation(space.id, { addedAt: 1 });
const otherPlant = buildPlantCreation(space.id, { addedAt: 2 });
let database: GardenDatabase;

function buildLogAt(utcDateTime: string, fields?: Partial<CareLog>) {
  return buildCareLogCreation(plant.id, {
    at: Date.parse(`${utcDateTime}Z`),
    ...fields,
  });
}

beforeEach(async () => {
  database = await openGardenDatabase(createSqlJsStorage(), "alice");
  await commitMutations(database, [space, otherPlant, plant]);
});

describe("loadPlantSummaries", () => {
  test("orders plants by the time they were added", async () => {
    expect(getIds(await loadPlantSummaries(database))).toEqual([
      plant.id,
      otherPlant.id,
    ]);
  });

  test("returns only the requested plants", async () => {
    expect(getIds(await loadPlantSummaries(database, [otherPlant.id]))).toEqual(
      [otherPlant.id]
    );
  });

  test("takes the last watering from the water log with the greatest at", async () => {
    await commitMutations(database, [
      buildLogAt("2027-03-09T10:00"),
      buildLogAt("2027-03-07T10:00"),
      buildLogAt("2027-03-10T10:00", { type: "fertilize" }),
    ]);

    expect(await loadPlantSummaries(database)).toMatchObject([
      {
        lastWatering: {
          at: Date.parse("2027-03-09T10:00Z"),
          date: "2027-03-09",
        },
      },
      { lastWatering: null },
    ]);
  });

  test("takes the latest photo from the newest entry that has one", async () => {
    await commitMutations(database, [
      buildGrowthEntryCreation(plant.id, {
        at: "2027-03-01",
        photoUrl: PHOTO_URL,
      }),
      buildGrowthEntryCreation(plant.id, { at: "2027-03-05" }),
    ]);

    expect(await loadPlantSummaries(database)).toMatchObject([
      { latestPhoto: { source: "remote", url: PHOTO_URL } },
      { latestPhoto: null },
    ]);
  });

  test("shows a queued photo instead of the one that it replaces", async () => {
    const entry = buildGrowthEntryCreation(plant.id, { photoUrl: PHOTO_URL });
    await commitMutations(database, [
      entry,
      buildEntryPhotoMutation(entry.id, "new.jpg"),
    ]);

    expect(await loadPlantSummaries(database, [plant.id])).toMatchObject([
      {
        latestPhoto: {
          source: "local",
          fileName: "new.jpg",
          syncState: "pending",
        },
      },
    ]);
  });
});

test("growth entries are ordered by date, then by the time they were added", async () => {
  const entries = [
    buildGrowthEntryCreation(plant.id, { at: "2027-03-05", addedAt: 2 }),
    buildGrowthEntryCreation(plant.id, { at: "2027-03-05", addedAt: 1 }),
    buildGrowthEntryCreation(plant.id, { at: "2027-03-01", addedAt: 3 }),
  ];
  await commitMutations(database, entries);

  expect(getIds(await loadGrowthEntries(database, plant.id))).toEqual(
    getIds(entries).reverse()
  );
});
