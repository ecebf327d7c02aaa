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

type SqlJsStorage = OpenSqlConnection & {
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): string[];
};

/** One phone's SQLite files, in memory. They survive close and reopen. */
export function createSqlJsStorage(): SqlJsStorage {
  const filesByName = new Map<string, Database>();
  const openConnection: OpenSqlConnection = async (fileName) => {
    const sqlJs = await initSqlJs();
    const file = filesByName.get(fileName) ?? new sqlJs.Database();
    filesByName.set(fileName, file);
    return createConnection(file);
  };

  return Object.assign(openConnection, {
    async deleteFile(fileName: string) {
      filesByName.delete(fileName);
    },
    listFileNames: () => [...filesByName.keys()],
  });
}
