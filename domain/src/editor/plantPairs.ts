import type { CatalogPlant } from "../catalog/schemas";

export const PAIR_RELATIONS = ["companion", "antagonist"] as const;

/** One neighbour of a plant. */
export interface PairEntry {
  plantId: string;
  relation: (typeof PAIR_RELATIONS)[number];
  reasonAr: string;
  reasonEn: string;
}

type PairFields = Pick<
  CatalogPlant,
  "companions" | "antagonists" | "pairReasons"
>;

export function listPairEntries({
  companions,
  antagonists,
  pairReasons,
}: PairFields): PairEntry[] {
  return [...companions, ...antagonists].map((plantId) => ({
    plantId,
    relation: companions.includes(plantId) ? "companion" : "antagonist",
    reasonAr: pairReasons[plantId]?.reasonAr ?? "",
    reasonEn: pairReasons[plantId]?.reasonEn ?? "",
  }));
}

/** The inverse of `listPairEntries`. */
export function buildPairFields(entries: PairEntry[]): PairFields {
  const fields: PairFields = {
    companions: [],
    antagonists: [],
    pairReasons: {},
  };
  for (const { plantId, relation, ...reasons } of entries) {
    const plantIds =
      relation === "companion" ? fields.companions : fields.antagonists;
    plantIds.push(plantId);
    fields.pairReasons[plantId] = reasons;
  }
  return fields;
}

/** Each neighbour is another plant, is listed once, and has its reasons. */
export function hasConsistentPairs(plant: CatalogPlant): boolean {
  const plantIds = [...plant.companions, ...plant.antagonists];
  const reasonIds = Object.keys(plant.pairReasons);
  return (
    !plantIds.includes(plant.id) &&
    plantIds.length === reasonIds.length &&
    reasonIds.every((id) => plantIds.includes(id))
  );
}
