import type {
  GardenDatabase,
  SqlReader,
  StoredWeather,
  Transaction,
} from "./types";

type ValueKey =
  | "weather"
  | "hasRestored"
  | "bundledCatalogVersion"
  | `cursor/${string}`
  | `recheckCursor/${string}`;

export async function loadValue<Value>(
  reader: SqlReader,
  key: ValueKey
): Promise<Value | null> {
  const [row] = await reader.queryRows<{ value: string }>(
    "SELECT value FROM keyValues WHERE key = ?",
    [key]
  );
  return row ? JSON.parse(row.value) : null;
}

export function saveValue(
  transaction: Transaction,
  key: ValueKey,
  value: unknown
): Promise<void> {
  return transaction.runStatement(
    "INSERT OR REPLACE INTO keyValues (key, value) VALUES (?, ?)",
    [key, JSON.stringify(value)]
  );
}

export function loadWeather(
  database: GardenDatabase
): Promise<StoredWeather | null> {
  return loadValue(database, "weather");
}

export function saveWeather(
  database: GardenDatabase,
  weather: StoredWeather
): Promise<void> {
  return database.runTransaction("sync", (transaction) =>
    saveValue(transaction, "weather", weather)
  );
}

/** Whether a full pull has ever finished on this phone. */
export async function loadRestoreState(
  database: GardenDatabase
): Promise<boolean> {
  return (await loadValue(database, "hasRestored")) === true;
}

export function markRestoreFinished(database: GardenDatabase): Promise<void> {
  return database.runTransaction("sync", (transaction) =>
    saveValue(transaction, "hasRestored", true)
  );
}
