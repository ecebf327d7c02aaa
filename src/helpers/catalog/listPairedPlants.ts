import {
  type CatalogPlant,
  getLocalizedField,
  type Language,
  type Neighbors,
} from "@gharsa/domain";

export type PairRelation = "companion" | "antagonist";

export interface PairedPlant {
  plant: CatalogPlant;
  relation: PairRelation;
  reason: string;
}

/** Joins neighbour ids of `plant` to their plants and reasons, antagonists first. */
export function listPairedPlants(
  plant: CatalogPlant,
  { companionIds, antagonistIds }: Neighbors,
  plantsById: Map<string, CatalogPlant>,
  language: Language
): PairedPlant[] {
  return [...antagonistIds, ...companionIds].flatMap((id) => {
    const pairedPlant = plantsById.get(id);
    const reasons = plant.pairReasons[id];
    // An interrupted pull can store a plant before the plants that it lists.
    if (!pairedPlant || !reasons) return [];

    return {
      plant: pairedPlant,
      relation: antagonistIds.includes(id) ? "antagonist" : "companion",
      reason: getLocalizedField(reasons, "reason", language),
    };
  });
}
