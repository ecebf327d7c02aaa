export {
  loadCareDays,
  loadCareLogs,
  loadHarvestTotals,
  loadLastWateringsBefore,
} from "./careLogQueries";
export {
  installBundledCatalog,
  loadCatalogPlants,
  loadDailyTips,
} from "./catalog";
export { commitMutations } from "./commitMutations";
export { deleteGardenDatabase } from "./deleteGardenDatabase";
export {
  loadGrowthEntries,
  loadPlantSummaries,
  loadProfile,
  loadSpaces,
} from "./gardenQueries";
export { loadRestoreState, loadWeather, saveWeather } from "./keyValues";
export { loadGardenRecords } from "./loadGardenRecords";
export { openGardenDatabase } from "./openGardenDatabase";
export {
  discardRejectedPhoto,
  loadOutboxCounts,
  loadOutboxItems,
  retryRejectedItems,
} from "./outboxItems";
export type * from "./types";
