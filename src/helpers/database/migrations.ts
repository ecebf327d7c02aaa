/**
 * A synced table is named after its collection. `fields` is the server's
 * document with the outbox applied, as JSON. A tombstone has no parent id, so
 * a query by `spaceId` or `plantId` never returns one.
 */
const CREATE_INITIAL_SCHEMA = `
  CREATE TABLE profile (id TEXT PRIMARY KEY, fields TEXT NOT NULL);

  CREATE TABLE spaces (
    id TEXT PRIMARY KEY,
    fields TEXT NOT NULL,
    isDeleted INTEGER AS (fields ->> 'deleted' IS NOT NULL) STORED,
    addedAt INTEGER AS (fields ->> 'addedAt') STORED
  );

  CREATE TABLE plants (
    id TEXT PRIMARY KEY,
    fields TEXT NOT NULL,
    isDeleted INTEGER AS (fields ->> 'deleted' IS NOT NULL) STORED,
    spaceId TEXT AS (fields ->> 'spaceId') STORED,
    addedAt INTEGER AS (fields ->> 'addedAt') STORED
  );
  CREATE INDEX plantsBySpace ON plants (spaceId);

  -- Reads join this view, so the descendants of a deleted record disappear
  -- before the server's tombstones for them have been pulled.
  CREATE VIEW visiblePlants AS
    SELECT plants.* FROM plants JOIN spaces ON spaces.id = plants.spaceId
    WHERE NOT spaces.isDeleted;

  CREATE TABLE careLogs (
    id TEXT PRIMARY KEY,
    fields TEXT NOT NULL,
    plantId TEXT AS (fields ->> 'userPlantId') STORED,
    type TEXT AS (fields ->> 'type') STORED,
    at INTEGER AS (fields ->> 'at') STORED,
    localDate TEXT AS (fields ->> 'localDate') STORED,
    countsForStreak INTEGER AS (
      fields ->> 'deleted' IS NULL OR fields ->> 'deletionReason' = 'parentDeleted'
    ) STORED
  );
  CREATE INDEX careLogsByPlant ON careLogs (plantId, at, id);
  CREATE INDEX careLogsByType ON careLogs (type, plantId, at, id);
  CREATE INDEX careLogsByDate ON careLogs (localDate, at, id) WHERE countsForStreak;

  CREATE TABLE growthEntries (
    id TEXT PRIMARY KEY,
    fields TEXT NOT NULL,
    plantId TEXT AS (fields ->> 'userPlantId') STORED,
    at TEXT AS (fields ->> 'at') STORED,
    addedAt INTEGER AS (fields ->> 'addedAt') STORED,
    photoUrl TEXT AS (fields ->> 'photoUrl') STORED
  );
  CREATE INDEX growthEntriesByPlant ON growthEntries (plantId, at, addedAt, id);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    collection TEXT NOT NULL,
    recordId TEXT NOT NULL,
    kind TEXT NOT NULL,
    fields TEXT NOT NULL,
    plantId TEXT,
    spaceName TEXT,
    careType TEXT,
    wasSent INTEGER NOT NULL DEFAULT 0,
    isRejected INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX outboxByRecord ON outbox (collection, recordId);
  CREATE INDEX outboxByPlant ON outbox (plantId, isRejected);

  CREATE TABLE photos (
    fileName TEXT PRIMARY KEY,
    collection TEXT NOT NULL,
    recordId TEXT NOT NULL,
    plantId TEXT,
    state TEXT NOT NULL DEFAULT 'pending'
      CHECK (state IN ('pending', 'rejected', 'uploaded', 'obsolete')),
    refusalCode TEXT
  );
  CREATE INDEX photosByRecord ON photos (recordId);

  CREATE TABLE catalogPlants (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    source TEXT NOT NULL
  );
  CREATE TABLE dailyTips (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    source TEXT NOT NULL
  );

  CREATE TABLE keyValues (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;

/**
 * The script at index N upgrades `user_version` N to N + 1. A released script
 * is never edited; append another.
 */
export const MIGRATIONS: readonly string[] = [CREATE_INITIAL_SCHEMA];
