import { createSqlJsStorage } from "@/test-utils/createSqlJsStorage";

import {
  buildCareLogCreation,
  buildDeletion,
  buildGrowthEntryCreation,
  buildPlantCreation,
  buildPlantUpdate,
  buildSpaceCreation,
  buildSpaceUpdate,
  getIds,
} from "../../../test/support/gardenMutations";

import { claimPendingEntries } from "./outbox";

import {
  commitMutations,
  type GardenDatabase,
  loadCareLogs,
  loadGrowthEntries,
  loadOutboxCounts,
  loadOutboxItems,
  loadPlantSummaries,
  loadProfile,
  loadSpaces,
  openGardenDatabase,
} from ".";

const space = buildSpaceCreation();
const plant = buildPlantCreation(space.id);
const onChange = jest.fn();
let database: GardenDatabase;

beforeEach(async () => {
  database = await openGardenDatabase(createSqlJsStorage(), "alice");
  await commitMutations(database, [space, plant]);
  onChange.mockClear();
  database.subscribe((change) => onChange(change));
});

test("a created record is readable at once, as pending", async () => {
  expect(await loadSpaces(database)).toEqual([
    { ...space.record, syncState: "pending" },
  ]);
});

test("an invalid field rejects the whole commit", async () => {
  const mutations = [
    buildSpaceUpdate(space.id, { name: "Roof" }),
    buildPlantUpdate(plant.id, { baseWaterDaysOverride: 31 }),
  ];

  await expect(commitMutations(database, mutations)).rejects.toThrow(
    "baseWaterDaysOverride"
  );
  expect(await loadSpaces(database)).toMatchObject([{ name: "Balcony" }]);
});

test("a row is rolled back if its outbox entry cannot be written", async () => {
  await database.queryRows(
    "CREATE TRIGGER failInsert BEFORE INSERT ON outbox BEGIN SELECT RAISE(ABORT, 'disk full'); END"
  );

  await expect(
    commitMutations(database, [buildSpaceCreation()])
  ).rejects.toThrow("disk full");
  expect(getIds(await loadSpaces(database))).toEqual([space.id]);
  expect(onChange).not.toHaveBeenCalled();
});

test("an update queues only the fields that differ", async () => {
  await commitMutations(database, [
    buildPlantUpdate(plant.id, {
      nickname: "Roro",
      container: "medium",
      archived: undefined,
    }),
  ]);

  const entries = await claimPendingEntries(database, 10);
  expect(entries.at(-1)?.fields).toStrictEqual({ nickname: "Roro" });
});

test("a repeated create changes nothing", async () => {
  await commitMutations(database, [plant]);

  expect(onChange).not.toHaveBeenCalled();
});

test("an update does not restore a deleted record", async () => {
  await commitMutations(database, [buildDeletion(plant)]);
  await commitMutations(database, [
    buildPlantUpdate(plant.id, { nickname: "Roro" }),
  ]);

  expect(await loadPlantSummaries(database)).toEqual([]);
});

test.each([
  `'); DROP TABLE spaces; --`,
  `{"deleted":true}`,
  "123",
  'شرفة 🌱 \\ "',
])("the name %s is stored as typed", async (name) => {
  await commitMutations(database, [buildSpaceUpdate(space.id, { name })]);

  expect(await loadSpaces(database)).toMatchObject([{ name }]);
});

test("deleting a space removes its plants and their history", async () => {
  await commitMutations(database, [
    buildCareLogCreation(plant.id),
    buildGrowthEntryCreation(plant.id),
  ]);
  await commitMutations(database, [buildDeletion(space)]);

  expect(await loadPlantSummaries(database)).toEqual([]);
  expect(
    await loadCareLogs(database, { plantId: plant.id, limit: 10 })
  ).toEqual([]);
  expect(await loadGrowthEntries(database, plant.id)).toEqual([]);
});

test("a plant moved earlier in the commit survives its old space's deletion", async () => {
  const roof = buildSpaceCreation();
  await commitMutations(database, [
    roof,
    buildPlantUpdate(plant.id, { spaceId: roof.id }),
    buildDeletion(space),
  ]);

  expect(await loadPlantSummaries(database)).toMatchObject([
    { spaceId: roof.id },
  ]);
});

test("a watering reports only its own plant", async () => {
  await commitMutations(database, [buildPlantCreation(space.id)]);
  await commitMutations(database, [buildCareLogCreation(plant.id)]);

  expect(onChange).toHaveBeenLastCalledWith({
    hasProfileChanged: false,
    hasSpaceChanged: false,
    hasCareLogChanged: true,
    hasOutboxChanged: true,
    plantIds: [plant.id],
  });
});

test("null leaves a profile field that was never set absent", async () => {
  await commitMutations(database, [
    { kind: "updateProfile", fields: { displayName: "Mona", location: null } },
  ]);

  expect(await loadProfile(database)).toEqual({
    displayName: "Mona",
    avatar: null,
  });
});

test("the outbox counts a record once, however often it was edited", async () => {
  await commitMutations(database, [
    buildSpaceUpdate(space.id, { name: "Roof" }),
  ]);

  expect(await loadOutboxCounts(database)).toEqual({
    pendingCount: 2,
    rejectedCount: 0,
  });
});

test("outbox items keep their labels after a deletion", async () => {
  await commitMutations(database, [
    buildCareLogCreation(plant.id, { type: "fertilize" }),
    buildDeletion(space),
  ]);

  expect(await loadOutboxItems(database, 10)).toMatchObject([
    {
      collection: "careLogs",
      kind: "create",
      careType: "fertilize",
      plantId: plant.id,
    },
    { collection: "plants", kind: "delete", plantId: plant.id },
    { collection: "spaces", kind: "delete", spaceName: "Balcony" },
  ]);
});

test("watering 2,000 plants takes at most eight SQLite calls", async () => {
  const connection = await createSqlJsStorage()("large.db");
  const largeDatabase = await openGardenDatabase(async () => connection, "bob");
  const plants = Array.from({ length: 2000 }, () =>
    buildPlantCreation(space.id)
  );
  await commitMutations(largeDatabase, [space, ...plants]);
  const spies = (["execAsync", "runAsync", "getAllAsync"] as const).map(
    (method) => jest.spyOn(connection, method)
  );

  await commitMutations(
    largeDatabase,
    plants.map(({ id }) => buildCareLogCreation(id))
  );

  expect(spies.flatMap((spy) => spy.mock.calls).length).toBeLessThanOrEqual(8);
  const summaries = await loadPlantSummaries(largeDatabase);
  expect(summaries.filter(({ lastWatering }) => lastWatering)).toHaveLength(
    2000
  );
});
