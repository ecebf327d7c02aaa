import type { PlantCategory } from "@gharsa/domain";

import { AROID_RECIPES } from "./aroids";
import { BEDDING_FLOWER_RECIPES } from "./beddingFlowers";
import { FLOWERING_HERB_RECIPES } from "./floweringHerbs";
import { FLOWERING_SHRUB_RECIPES } from "./floweringShrubs";
import { FOLIAGE_HOUSEPLANT_RECIPES } from "./foliageHouseplants";
import { FRUITING_VEGETABLE_RECIPES } from "./fruitingVegetables";
import { FRUIT_RECIPES } from "./fruits";
import { FRUIT_TREE_RECIPES } from "./fruitTrees";
import { INDOOR_TREE_RECIPES } from "./indoorTrees";
import { LEAFY_HERB_RECIPES } from "./leafyHerbs";
import { LEAFY_VEGETABLE_RECIPES } from "./leafyVegetables";
import type { Recipes } from "./recipe";
import { ROOT_VEGETABLE_RECIPES } from "./rootVegetables";
import { SUCCULENT_RECIPES } from "./succulents";
import { TALL_FLOWER_RECIPES } from "./tallFlowers";

export const RECIPES_BY_CATEGORY: Record<PlantCategory, Recipes> = {
  vegetable: {
    ...FRUITING_VEGETABLE_RECIPES,
    ...LEAFY_VEGETABLE_RECIPES,
    ...ROOT_VEGETABLE_RECIPES,
  },
  herb: { ...LEAFY_HERB_RECIPES, ...FLOWERING_HERB_RECIPES },
  fruit: { ...FRUIT_TREE_RECIPES, ...FRUIT_RECIPES },
  flower: {
    ...FLOWERING_SHRUB_RECIPES,
    ...BEDDING_FLOWER_RECIPES,
    ...TALL_FLOWER_RECIPES,
  },
  houseplant: {
    ...AROID_RECIPES,
    ...FOLIAGE_HOUSEPLANT_RECIPES,
    ...INDOOR_TREE_RECIPES,
  },
  succulent: SUCCULENT_RECIPES,
};

export const PLANT_RECIPES: Recipes = Object.fromEntries(
  Object.values(RECIPES_BY_CATEGORY).flatMap((recipes) =>
    Object.entries(recipes)
  )
);
