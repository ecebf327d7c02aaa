import type { CatalogPlant, PlantProblem } from "@gharsa/domain";

const PREVALENCE_FACTORS = { common: 1, occasional: 0.85, rare: 0.7 };
const UNLISTED_HOST_FACTOR = 0.75;
const UNKNOWN_HOST_FACTOR = 0.7;

function getHostFactor(problem: PlantProblem, plant?: CatalogPlant): number {
  if (plant === undefined) {
    return problem.isHostSpecific ? UNKNOWN_HOST_FACTOR : 1;
  }
  if (
    problem.plantIds.includes(plant.id) ||
    problem.categories.includes(plant.category)
  ) {
    return 1;
  }
  return problem.isHostSpecific ? 0 : UNLISTED_HOST_FACTOR;
}

/** How likely `problem` is before any symptom: 0 if `plant` cannot get it. */
export function getProblemPrior(
  problem: PlantProblem,
  plant?: CatalogPlant
): number {
  return PREVALENCE_FACTORS[problem.prevalence] * getHostFactor(problem, plant);
}
