import { createSqlJsStorage } from "@/test-utils/createSqlJsStorage";

import {
  type GardenDatabase,
  loadCareDays,
  loadCareLogs,
  loadGrowthEntries,
  loadHarvestTotals,
  loadLastWateringsBefore,
  loadPlantSummaries,
  openGardenDatabase,
} from ".";

let database: GardenDatabase;

beforeEach(async () => {
  database = await openGardenDatabase(createSqlJsStorage(), "alice");
});

test.each<[string, () => Promise<unknown>]>([
  ["loadPlantSummaries", () => loadPlantSummaries(database)],
  ["loadCareDays", () => loadCareDays(database)],
  ["loadLastWateringsBefore", () => loadLastWateringsBefore(database, 0)],
  [
    "loadCareLogs",
    () => loadCareLogs(database, { plantId: "basil", limit: 1 }),
  ],
  ["loadGrowthEntries", () => loadGrowthEntries(database, "basil")],
  ["loadHarvestTotals", () => loadHarvestTotals(database)],
])("%s scans neither the history nor the outbox", async (_name, runQuery) => {
  const querySpy = jest.spyOn(database, "queryRows");
  await runQuery();
  const [source, params] = querySpy.mock.calls[0]!;

  const plan = await database.queryRows<{ detail: string }>(
    `EXPLAIN QUERY PLAN ${source}`,
    params
  );

  expect(plan.map(({ detail }) => detail).join("\n")).not.toMatch(
    /SCAN (careLogs|log|growthEntries|outbox)|AUTOMATIC/
  );
});
