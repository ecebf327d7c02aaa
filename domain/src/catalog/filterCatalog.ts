import { getSowingMonths } from "./climate";
import type { CatalogPlant, Climate, PlantCategory, SunNeed } from "./schemas";

const MIN_LOW_WATER_DAYS = 7;

/** An absent, null or false filter accepts every plant. */
export interface CatalogFilters {
  category?: PlantCategory | null;
  sun?: SunNeed | null;
  sowNow?: boolean;
  /** Excludes plants whose toxicity is unknown. */
  petSafe?: boolean;
  /** Plants that need water once a week or less. */
  lowWater?: boolean;
}

export interface SowingContext {
  climate: Climate;
  /** 1 is January. */
  month: number;
  isSouthernHemisphere: boolean;
}

/** The plants that pass every filter, in their given order. */
export function filterCatalog(
  plants: readonly CatalogPlant[],
  { category, sun, sowNow, petSafe, lowWater }: CatalogFilters,
  { climate, month, isSouthernHemisphere }: SowingContext
): CatalogPlant[] {
  return plants.filter(
    (plant) =>
      (!category || plant.category === category) &&
      (!sun || plant.sun === sun) &&
      (!petSafe || plant.petToxicity === "nonToxic") &&
      (!lowWater || plant.baseWaterDays >= MIN_LOW_WATER_DAYS) &&
      (!sowNow ||
        getSowingMonths(plant, climate, isSouthernHemisphere).includes(month))
  );
}
