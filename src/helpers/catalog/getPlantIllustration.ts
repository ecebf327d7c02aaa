import {
  CATEGORY_ILLUSTRATIONS,
  PLANT_ILLUSTRATIONS,
  type PlantIllustration,
} from "@assets/plants";
import type { CatalogPlant } from "@gharsa/domain";

/** A plant that an editor added has its category's illustration. */
export function getPlantIllustration({
  id,
  category,
}: Pick<CatalogPlant, "id" | "category">): PlantIllustration {
  return PLANT_ILLUSTRATIONS[id] ?? CATEGORY_ILLUSTRATIONS[category];
}
