import type {
  GardenCollection,
  GardenDatabase,
  GardenRecords,
  SqlReader,
} from "./types";

type GardenRecordLists = {
  [Collection in GardenCollection]: GardenRecords[Collection][];
};

const HAS_VISIBLE_PLANT = "plantId IN (SELECT id FROM visiblePlants)";

const QUERIES: Record<GardenCollection, string> = {
  spaces: `SELECT id, fields FROM spaces WHERE NOT isDeleted ORDER BY addedAt, id`,
  plants: `SELECT id, fields FROM visiblePlants ORDER BY addedAt, id`,
  careLogs: `SELECT id, fields FROM careLogs WHERE ${HAS_VISIBLE_PLANT} ORDER BY at, id`,
  growthEntries: `SELECT id, fields FROM growthEntries WHERE ${HAS_VISIBLE_PLANT} ORDER BY at, addedAt, id`,
};

async function loadCollection<Collection extends GardenCollection>(
  reader: SqlReader,
  collection: Collection
): Promise<GardenRecords[Collection][]> {
  const rows = await reader.queryRows<{ id: string; fields: string }>(
    QUERIES[collection]
  );
  return rows.map(({ id, fields }) => ({ id, ...JSON.parse(fields) }));
}

/** Every record that is not deleted, synced or not, oldest first. */
export function loadGardenRecords(
  database: GardenDatabase
): Promise<GardenRecordLists> {
  // One transaction, so that a pull cannot commit between two of the reads.
  return database.runTransaction("local", async (transaction) => ({
    spaces: await loadCollection(transaction, "spaces"),
    plants: await loadCollection(transaction, "plants"),
    careLogs: await loadCollection(transaction, "careLogs"),
    growthEntries: await loadCollection(transaction, "growthEntries"),
  }));
}
