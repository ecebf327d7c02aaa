import { readFileSync } from "node:fs";
import path from "node:path";

import { createSqlJsStorage } from "@/test-utils/createSqlJsStorage";

import { createBarrier } from "../../../test/support/createBarrier";
import { buildSpaceCreation } from "../../../test/support/gardenMutations";

import { saveValue } from "./keyValues";

import {
  commitMutations,
  type GardenDatabase,
  loadCareDays,
  loadCatalogPlants,
  loadDailyTips,
  loadHarvestTotals,
  loadOutboxCounts,
  loadPlantSummaries,
  loadProfile,
  loadRestoreState,
  loadSpaces,
  loadWeather,
  openGardenDatabase,
  saveWeather,
} from ".";

const VERSION_1_DUMP = readFileSync(
  path.join(__dirname, "fixtures/version1.sql"),
  "utf8"
);
const WEATHER = { lat: 30, lon: 31.2, requestedAt: 1, snapshots: [] };

async function openDump(dump: string): Promise<GardenDatabase> {
  const connection = await createSqlJsStorage()("dump.db");
  await connection.execAsync(dump);
  return openGardenDatabase(async () => connection, "alice");
}

async function loadSchema(database: GardenDatabase): Promise<string[]> {
  const rows = await database.queryRows<{ sql: string }>(
    "SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name"
  );
  return rows.map(({ sql }) => sql.replace(/\s/g, ""));
}

test("a version 1 database opens with all of its data", async () => {
  const database = await openDump(VERSION_1_DUMP);

  expect({
    profile: await loadProfile(database),
    spaces: await loadSpaces(database),
    plants: await loadPlantSummaries(database),
    careDates: (await loadCareDays(database)).map(({ date }) => date),
    harvestTotals: await loadHarvestTotals(database),
    outboxCounts: await loadOutboxCounts(database),
    weather: await loadWeather(database),
    catalogPlants: await loadCatalogPlants(database),
    dailyTips: await loadDailyTips(database),
    hasRestored: await loadRestoreState(database),
  }).toMatchObject({
    profile: { displayName: "منى" },
    spaces: [{ name: "الشرفة", syncState: "synced" }],
    plants: [
      {
        nickname: "Roro",
        lastWatering: { date: "2027-03-10" },
        latestPhoto: { fileName: "queued.jpg" },
        syncState: "pending",
      },
    ],
    careDates: ["2027-03-09", "2027-03-10", "2027-03-11"],
    harvestTotals: { grams: 1500 },
    outboxCounts: { pendingCount: 2 },
    weather: { snapshots: [{ rainLast24mm: 6 }] },
    catalogPlants: [{ id: "basil" }],
    dailyTips: [{ id: "water-early" }],
    hasRestored: true,
  });
});

test("a migrated version 1 database has the schema of a new one", async () => {
  const migratedSchema = await loadSchema(await openDump(VERSION_1_DUMP));

  expect(migratedSchema).toEqual(await loadSchema(await openDump("")));
});

test("a database from a newer app version is refused", async () => {
  await expect(openDump("PRAGMA user_version = 99")).rejects.toThrow(
    "user_version 99"
  );
});

test("stored data survives close and reopen", async () => {
  const storage = createSqlJsStorage();
  const database = await openGardenDatabase(storage, "alice");
  await saveWeather(database, WEATHER);
  await database.close();

  expect(await loadWeather(await openGardenDatabase(storage, "alice"))).toEqual(
    WEATHER
  );
});

test("concurrent commits all succeed", async () => {
  const database = await openDump("");

  await Promise.all(
    Array.from({ length: 5 }, () =>
      commitMutations(database, [buildSpaceCreation()])
    )
  );

  expect(await loadSpaces(database)).toHaveLength(5);
});

test("a read does not see a transaction that is rolled back", async () => {
  const database = await openDump("");
  const barrier = createBarrier();
  const failingTransaction = database.runTransaction(
    "local",
    async (transaction) => {
      await saveValue(transaction, "weather", WEATHER);
      await barrier.waitForRelease();
      throw new Error("aborted");
    }
  );
  await barrier.waitForArrival();

  const weather = loadWeather(database);
  barrier.releaseRequest();

  await expect(failingTransaction).rejects.toThrow("aborted");
  expect(await weather).toBeNull();
});
