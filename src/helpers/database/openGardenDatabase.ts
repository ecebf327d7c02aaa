import { DatabaseClosedError } from "@/helpers/errors/DatabaseClosedError";
import type { OpenSqlConnection, SqlConnection } from "@/services/types";
import { Mutex } from "@gharsa/libraries/asyncMutex";

import { mergeChanges } from "./changes";
import { MIGRATIONS } from "./migrations";
import type {
  GardenChange,
  GardenChangeListener,
  GardenDatabase,
  Transaction,
} from "./types";

async function runAtomically<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>
): Promise<Result> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await task();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back and ROLLBACK fails, which
    // must not replace the original error.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    []
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database user_version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}.`
    );
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await runAtomically(connection, () =>
        connection.execAsync(`${script}; PRAGMA user_version = ${index + 1}`)
      );
    }
  }
}

function createGardenDatabase(connection: SqlConnection): GardenDatabase {
  // Reads take the mutex too: on one connection they would otherwise run
  // inside an open transaction and see its uncommitted rows.
  const mutex = new Mutex();
  const listeners = new Set<GardenChangeListener>();
  let isClosed = false;

  function runWhileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return isClosed
      ? Promise.reject(new DatabaseClosedError("The database is closed."))
      : mutex.runExclusive(task);
  }

  return {
    queryRows: (source, params = []) =>
      runWhileOpen(() => connection.getAllAsync(source, params)),

    async runTransaction(origin, task) {
      const reportedChanges: Partial<GardenChange>[] = [];
      const transaction: Transaction = {
        queryRows: (source, params = []) =>
          connection.getAllAsync(source, params),
        async runStatement(source, params = []) {
          await connection.runAsync(source, params);
        },
        reportChange: (change) => reportedChanges.push(change),
      };
      const result = await runWhileOpen(() =>
        runAtomically(connection, () => task(transaction))
      );
      const change = mergeChanges(reportedChanges);
      if (change) {
        listeners.forEach((listener) => listener(change, origin));
      }
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close() {
      isClosed = true;
      listeners.clear();
      return mutex.runExclusive(() => connection.closeAsync());
    },
  };
}

export function getDatabaseFileName(uid: string): string {
  return `garden-${uid}.db`;
}

/** Opens the file of user `uid` and migrates it to the current version. */
export async function openGardenDatabase(
  openSqlConnection: OpenSqlConnection,
  uid: string
): Promise<GardenDatabase> {
  const connection = await openSqlConnection(getDatabaseFileName(uid));
  try {
    await connection.execAsync("PRAGMA journal_mode = WAL");
    await migrateSchema(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createGardenDatabase(connection);
}
