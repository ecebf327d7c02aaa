import initSqlJs, { type Database } from "sql.js";

import type {
  OpenSqlConnection,
  SqlConnection,
  SqlValue,
} from "@/services/types";

function createConnection(file: Database): SqlConnection {
  let isClosed = false;

  function getOpenFile(): Database {
    if (isClosed) {
      throw new Error("The SQLite connection is closed.");
    }
    return file;
  }

  return {
    async execAsync(source) {
      getOpenFile().exec(source);
    },
    async runAsync(source, params) {
      getOpenFile().run(source, params);
    },
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      const statement = getOpenFile().prepare(source, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async closeAsync() {
      isClosed = true;
    },
  };
}

/** One phone's SQLite files, in memory. They survive close and reopen. */
export function createSqlJsStorage(): OpenSqlConnection {
  const filesByName = new Map<string, Database>();
  return async (fileName) => {
    const sqlJs = await initSqlJs();
    const file = filesByName.get(fileName) ?? new sqlJs.Database();
    filesByName.set(fileName, file);
    return createConnection(file);
  };
}
