import isEqual from "fast-deep-equal";

import {
  type CatalogPlant,
  type DailyTip,
  dailyTipSchema,
  storedCatalogPlantSchema,
} from "@gharsa/domain";

import { loadValue, saveValue } from "./keyValues";
import { JSON_LIST } from "./sql";
import type {
  CatalogCollection,
  GardenDatabase,
  PulledDocument,
  SqlReader,
  Transaction,
} from "./types";

type CatalogRecord = CatalogPlant | DailyTip;

interface BundledCatalog {
  version: string;
  plants: readonly CatalogPlant[];
  tips: readonly DailyTip[];
}

/** Not strict: these strip the server's bookkeeping fields. */
const PULLED_SCHEMAS = {
  catalogPlants: storedCatalogPlantSchema,
  dailyTips: dailyTipSchema.strip(),
};

async function loadRecords<Result extends CatalogRecord>(
  reader: SqlReader,
  collection: CatalogCollection,
  ids?: string[]
): Promise<Result[]> {
  const rows = await reader.queryRows<{ record: string }>(
    `SELECT record FROM ${collection} ${ids ? `WHERE id IN ${JSON_LIST}` : ""} ORDER BY id`,
    ids ? [JSON.stringify(ids)] : []
  );
  return rows.map((row) => JSON.parse(row.record));
}

/** A record from the bundle never replaces one from the server. */
function saveRecords(
  transaction: Transaction,
  collection: CatalogCollection,
  source: "bundle" | "server",
  records: readonly CatalogRecord[]
): Promise<void> {
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  return transaction.runStatement(
    `INSERT INTO ${collection} (id, record, source)
     SELECT value ->> 'id', value, ? FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET record = excluded.record, source = excluded.source
     WHERE source = 'bundle' OR excluded.source = 'server'`,
    [source, JSON.stringify(records)]
  );
}

/** Reads `catalog.plants` and `catalog.tips` only if the version is new. */
export async function installBundledCatalog(
  database: GardenDatabase,
  catalog: BundledCatalog
): Promise<void> {
  if (
    (await loadValue(database, "bundledCatalogVersion")) === catalog.version
  ) {
    return;
  }
  await database.runTransaction("sync", async (transaction) => {
    // A plant that left the bundle stays, because a garden may refer to it.
    await transaction.runStatement(
      "DELETE FROM dailyTips WHERE source = 'bundle'"
    );
    await saveRecords(transaction, "catalogPlants", "bundle", catalog.plants);
    await saveRecords(transaction, "dailyTips", "bundle", catalog.tips);
    await saveValue(transaction, "bundledCatalogVersion", catalog.version);
  });
}

/** Ordered by id, unpublished plants included. */
export function loadCatalogPlants(
  database: GardenDatabase
): Promise<CatalogPlant[]> {
  return loadRecords(database, "catalogPlants");
}

/** Ordered by id. */
export function loadDailyTips(database: GardenDatabase): Promise<DailyTip[]> {
  return loadRecords(database, "dailyTips");
}

/** Stores the valid `documents`, and returns whether any content changed. */
export async function savePulledCatalogDocuments(
  transaction: Transaction,
  collection: CatalogCollection,
  documents: PulledDocument[]
): Promise<boolean> {
  const records = documents.flatMap<CatalogRecord>(
    ({ id, fields }) =>
      PULLED_SCHEMAS[collection].safeParse({ ...fields, id }).data ?? []
  );
  const stored = await loadRecords(
    transaction,
    collection,
    records.map(({ id }) => id)
  );
  const storedById = new Map(stored.map((record) => [record.id, record]));
  await saveRecords(transaction, collection, "server", records);
  return records.some((record) => !isEqual(record, storedById.get(record.id)));
}
