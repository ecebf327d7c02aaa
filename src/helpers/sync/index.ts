export { createSyncWorker, INITIAL_SYNC_STATUS } from "./createSyncWorker";
export { pullCatalog } from "./pullCatalog";
export type * from "./types";
