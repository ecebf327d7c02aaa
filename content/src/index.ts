import type { CatalogPlant } from "@gharsa/domain";

import { buildCatalogPlants } from "./buildCatalogPlants";
import { plantFiles, plantPairs } from "./contentFiles";

export { dailyTips } from "./contentFiles";

export const catalogPlants: CatalogPlant[] = buildCatalogPlants(
  plantFiles,
  plantPairs
);

/**
 * A hash of `catalogPlants` and `dailyTips`. The app reinstalls its SQLite copy
 * when this differs from the stored value. index.test.ts prints the new hash.
 */
export const CONTENT_VERSION: string = "ec67fcd48c92";
