/** A query that started after its session had closed the database. */
export class DatabaseClosedError extends Error {}

/** A `catch` handler for a request whose response can arrive after sign-out. */
export function ignoreClosedDatabase(error: unknown): undefined {
  if (!(error instanceof DatabaseClosedError)) throw error;
}
