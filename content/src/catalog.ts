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
 * when this differs from the stored value. catalog.test.ts prints the new one.
 */
export const CONTENT_VERSION: string = "be19846be515";
