import type { CatalogPlant } from "./schemas";

export interface Neighbors {
  companionIds: string[];
  antagonistIds: string[];
}

/** The good and bad neighbors of `plant` among the given ids, each once. */
export function findNeighbors(
  plant: CatalogPlant,
  otherCatalogPlantIds: readonly string[]
): Neighbors {
  const otherIds = new Set(otherCatalogPlantIds);
  return {
    companionIds: plant.companions.filter((id) => otherIds.has(id)),
    antagonistIds: plant.antagonists.filter((id) => otherIds.has(id)),
  };
}
