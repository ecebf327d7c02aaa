import { createSqlJsStorage } from "@/test-utils/createSqlJsStorage";

import {
  buildCareLogCreation,
  buildDeletion,
  buildGrowthEntryCreation,
  buildPlantCreation,
  buildSpaceCreation,
  getIds,
} from "../../../test/support/gardenMutations";
import { commitMutations, openGardenDatabase } from "../database";

import { buildGardenExport } from "./buildGardenExport";

const NOW = Date.parse("2027-05-16T01:00+03:00");
const SERVICES = {
  clock: { getNow: () => NOW, getTimeZone: () => "Africa/Cairo" },
  media: { resolveUri: (url) => `https://example.com${url}` },
};

const space = buildSpaceCreation({ name: 'شرفة "الصباح"' });
const plant = buildPlantCreation(space.id, { archived: true });
const log = buildCareLogCreation(plant.id);
const entry = buildGrowthEntryCreation(plant.id);
let database;

beforeEach(async () => {
  database = await openGardenDatabase(createSqlJsStorage(), "salma");
  await commitMutations(database, [space, plant, log, entry]);
});
afterEach(() => database.close());

async function readExport() {
  return JSON.parse((await buildGardenExport(database, SERVICES)).json);
}

it("holds a version and every record, archived and unsynced ones too", async () => {
  expect(await readExport()).toEqual({
    format: "gharsa-garden",
    version: 1,
    exportedAt: NOW,
    spaces: [space.record],
    plants: [plant.record],
    careLogs: [log.record],
    growthEntries: [entry.record],
  });
});

it("is named after the phone's date", async () => {
  const { fileName } = await buildGardenExport(database, SERVICES);

  expect(fileName).toBe("gharsa-garden-2027-05-16.json");
});

it("omits a deleted space and its descendants", async () => {
  await commitMutations(database, [buildDeletion(space)]);

  expect(await readExport()).toMatchObject({
    spaces: [],
    plants: [],
    careLogs: [],
    growthEntries: [],
  });
});

it("gives a photo an absolute URL", async () => {
  const photoUrl = `/serveMedia/${"a".repeat(32)}`;
  await commitMutations(database, [
    buildGrowthEntryCreation(plant.id, { photoUrl, at: "2027-04-01" }),
  ]);

  expect((await readExport()).growthEntries[1].photoUrl).toBe(
    `https://example.com${photoUrl}`
  );
});

it("is complete at 50,000 care logs", async () => {
  await database.queryRows(
    `WITH RECURSIVE copies (number) AS (
       SELECT 2 UNION ALL SELECT number + 1 FROM copies WHERE number < 50000
     )
     INSERT INTO careLogs (id, fields) SELECT 'log-' || number, fields FROM copies, careLogs`
  );

  expect(new Set(getIds((await readExport()).careLogs)).size).toBe(50_000);
});
