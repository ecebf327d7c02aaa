import { createSqlJsStorage } from "@/test-utils/createSqlJsStorage";
import type { CareLog } from "@gharsa/domain";

import {
  buildCareLogCreation,
  buildDeletion,
  buildPlantCreation,
  buildPlantUpdate,
  buildSpaceCreation,
  getIds,
} from "../../../test/support/gardenMutations";

import {
  commitMutations,
  type GardenDatabase,
  loadCareDays,
  loadCareLogs,
  loadHarvestTotals,
  loadLastWateringsBefore,
  openGardenDatabase,
} from ".";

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

function buildHarvest(
  plantId: string,
  quantity: number,
  unit: CareLog["unit"]
) {
  return buildCareLogCreation(plantId, { type: "harvest", quantity, unit });
}

beforeEach(async () => {
  database = await openGardenDatabase(createSqlJsStorage(), "alice");
  await commitMutations(database, [space, otherPlant, plant]);
});

describe("loadCareDays", () => {
  test("returns each date once, with the value of its first log", async () => {
    await commitMutations(database, [
      buildLogAt("2027-03-09T18:00", { earliestDueDate: "2027-03-12" }),
      buildLogAt("2027-03-09T07:00", { earliestDueDate: "2027-03-08" }),
      buildLogAt("2027-03-05T07:00"),
    ]);

    expect(await loadCareDays(database)).toEqual([
      { date: "2027-03-05", earliestDueDate: null },
      { date: "2027-03-09", earliestDueDate: "2027-03-08" },
    ]);
  });

  test.each(["user", "replaced"] as const)(
    "ignores a log deleted as %s",
    async (reason) => {
      const log = buildLogAt("2027-03-09T07:00");
      await commitMutations(database, [log, buildDeletion(log, reason)]);

      expect(await loadCareDays(database)).toEqual([]);
    }
  );

  test("counts the logs of a deleted plant", async () => {
    await commitMutations(database, [
      buildLogAt("2027-03-09T07:00"),
      buildDeletion(plant),
    ]);

    expect(await loadCareDays(database)).toMatchObject([
      { date: "2027-03-09" },
    ]);
  });
});

describe("loadLastWateringsBefore", () => {
  const excludedLog = buildLogAt("2027-03-05T07:00");
  const at = Date.parse("2027-03-09T07:00Z");

  beforeEach(() =>
    commitMutations(database, [
      buildLogAt("2027-03-01T07:00"),
      excludedLog,
      buildLogAt("2027-03-09T07:00"),
    ])
  );

  test("ignores waterings at or after the instant", async () => {
    expect([...(await loadLastWateringsBefore(database, at))]).toEqual([
      [plant.id, { at: Date.parse("2027-03-05T07:00Z"), date: "2027-03-05" }],
    ]);
  });

  test("ignores the excluded log", async () => {
    const waterings = await loadLastWateringsBefore(
      database,
      at,
      excludedLog.id
    );

    expect(waterings.get(plant.id)?.date).toBe("2027-03-01");
  });
});

describe("loadCareLogs", () => {
  test("pages newest first through logs that share an instant", async () => {
    const oldestLog = buildLogAt("2027-03-01T07:00");
    const tiedLogs = Array.from({ length: 3 }, () =>
      buildLogAt("2027-03-09T07:00")
    );
    await commitMutations(database, [oldestLog, ...tiedLogs]);
    const query = { plantId: plant.id, limit: 2 };

    const firstPage = await loadCareLogs(database, query);
    const secondPage = await loadCareLogs(database, {
      ...query,
      before: firstPage.at(-1),
    });

    expect(getIds([...firstPage, ...secondPage])).toEqual([
      ...getIds(tiedLogs).sort().reverse(),
      oldestLog.id,
    ]);
  });

  test("filters by type", async () => {
    const harvest = buildHarvest(plant.id, 1.5, "kg");
    await commitMutations(database, [harvest, buildCareLogCreation(plant.id)]);

    expect(
      await loadCareLogs(database, {
        plantId: plant.id,
        type: "harvest",
        limit: 10,
      })
    ).toEqual([{ ...harvest.record, syncState: "pending" }]);
  });
});

describe("loadHarvestTotals", () => {
  beforeEach(() =>
    commitMutations(database, [
      buildHarvest(plant.id, 1.005, "kg"),
      buildHarvest(plant.id, 3, "pieces"),
      buildHarvest(otherPlant.id, 250, "g"),
    ])
  );

  test("adds grams and kilograms, and keeps pieces apart", async () => {
    expect(await loadHarvestTotals(database)).toEqual({
      grams: 1255,
      pieces: 3,
    });
  });

  test("keeps the harvests of an archived plant", async () => {
    await commitMutations(database, [
      buildPlantUpdate(plant.id, { archived: true }),
    ]);

    expect(await loadHarvestTotals(database, plant.id)).toEqual({
      grams: 1005,
      pieces: 3,
    });
  });

  test("leaves out a deleted plant", async () => {
    await commitMutations(database, [buildDeletion(plant)]);

    expect(await loadHarvestTotals(database)).toEqual({
      grams: 250,
      pieces: 0,
    });
  });
});
