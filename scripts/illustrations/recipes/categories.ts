import type { PlantCategory } from "@gharsa/domain";

import { drawBroadleaf } from "../forms/broadleaf";
import { drawFlowerStems } from "../forms/flowerStems";
import { drawFruitingBush } from "../forms/fruitingBush";
import { drawHerbBush } from "../forms/herbBush";
import { drawSucculentRosette } from "../forms/succulentRosette";
import { drawTree } from "../forms/tree";
import { createPot } from "../parts/containers";
import { DAISIES } from "../parts/daisies";
import { createLeaf } from "../parts/leaves";
import { TREE_FRUITS } from "../parts/treeFruits";
import { HANGING_VEGETABLES } from "../parts/vegetables";

import type { Recipe } from "./recipe";

/** Generic plants that stand for a whole category. */
export const CATEGORY_RECIPES: Record<PlantCategory, Recipe> = {
  vegetable: {
    tint: "peach",
    container: createPot("tub", "wood"),
    plant: drawFruitingBush({
      leaf: createLeaf("veined"),
      fruit: [
        HANGING_VEGETABLES.eggplant,
        ...HANGING_VEGETABLES.tomatoes.slice(1),
      ],
      fruitCount: 3,
      fruitScale: 1.15,
    }),
  },
  herb: {
    tint: "green",
    container: createPot("trough", "terracotta"),
    plant: drawHerbBush({
      habit: "cushion",
      leaf: createLeaf("ovate"),
      leafScale: 0.62,
      nodeCount: 4,
    }),
  },
  fruit: {
    tint: "yellow",
    container: createPot("tub", "terracotta"),
    plant: drawTree({
      crown: "round",
      leaf: createLeaf("ovate"),
      ornament: [TREE_FRUITS.lemon, TREE_FRUITS.apple, TREE_FRUITS.orange],
      ornamentCount: 3,
      ornamentScale: 1.1,
    }),
  },
  flower: {
    tint: "lilac",
    container: createPot("classic", "terracotta"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: [DAISIES.chamomile, DAISIES.calendula, DAISIES.cosmos],
      flowerScale: 1.55,
      foliage: drawBroadleaf({ habit: "low", leaf: createLeaf("elliptic") }),
    }),
  },
  houseplant: {
    tint: "sage",
    container: createPot("cylinder", "ochre"),
    plant: drawBroadleaf({
      habit: "full",
      leaf: createLeaf("veined"),
      leafScale: 1.1,
    }),
  },
  succulent: {
    tint: "sand",
    container: createPot("bowl", "rose"),
    plant: drawSucculentRosette({
      leafShape: "blunt",
      leavesPerWhorl: 7,
      color: "#5FAE8C",
      tipColor: "#A9D8B8",
      hasOffsets: true,
    }),
  },
};
