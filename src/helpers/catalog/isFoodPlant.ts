import type { CatalogPlant, PlantCategory } from "@gharsa/domain";

const FOOD_CATEGORIES: PlantCategory[] = ["vegetable", "herb", "fruit"];

export function isFoodPlant({ category }: CatalogPlant): boolean {
  return FOOD_CATEGORIES.includes(category);
}
