import { PALETTES } from "../drawing/colors";
import { drawBroadleaf } from "../forms/broadleaf";
import { drawFlowerStems } from "../forms/flowerStems";
import { drawHerbBush } from "../forms/herbBush";
import { drawRosette } from "../forms/rosette";
import { drawTrailer } from "../forms/trailer";
import { drawUprightStalk } from "../forms/uprightStalk";
import { createPot } from "../parts/containers";
import { IRREGULAR_FLOWERS } from "../parts/irregularFlowers";
import { createLeaf } from "../parts/leaves";
import { VARIEGATED_LEAVES } from "../parts/variegatedLeaves";

import type { Recipes } from "./recipe";

export const AROID_RECIPES: Recipes = {
  pothos: {
    tint: "sand",
    container: createPot("cylinder", "terracotta"),
    plant: drawTrailer({ leaf: VARIEGATED_LEAVES.pothos }),
  },
  monstera: {
    tint: "sage",
    container: createPot("classic", "cream"),
    plant: drawBroadleaf({
      habit: "bold",
      leaf: createLeaf("split"),
      leafScale: 1.1,
    }),
  },
  "zz-plant": {
    tint: "peach",
    container: createPot("cylinder", "teal"),
    plant: drawHerbBush({
      habit: "sparse",
      leaf: createLeaf("elliptic"),
      leafScale: 0.62,
      nodeCount: 5,
      leafAngle: 50,
      bareRatio: 0.32,
      tipRatio: 0.8,
      stemWidth: 3,
    }),
  },
  "peace-lily": {
    tint: "lilac",
    container: createPot("cylinder", "teal"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: IRREGULAR_FLOWERS.peaceLily,
      flowerScale: 1.3,
      foliage: drawRosette({
        leaf: createLeaf("elliptic"),
        leafScale: 1.2,
        stalkLength: 22,
        spread: 66,
        frontRatio: 0.3,
        palette: PALETTES.deep,
      }),
    }),
  },
  "heartleaf-philodendron": {
    tint: "yellow",
    container: createPot("classic", "terracotta"),
    plant: drawTrailer({ leaf: createLeaf("heart"), hasPole: true }),
  },
  "chinese-evergreen": {
    tint: "peach",
    container: createPot("cylinder", "blue"),
    plant: drawRosette({
      leaf: VARIEGATED_LEAVES.aglaonema,
      leafScale: 1.55,
      stalkLength: 36,
      count: 7,
      spread: 44,
      frontRatio: 0.2,
      palette: PALETTES.deep,
    }),
  },
  "dumb-cane": {
    tint: "sand",
    container: createPot("cylinder", "teal"),
    plant: drawUprightStalk({
      height: 44,
      leaf: VARIEGATED_LEAVES.dieffenbachia,
      leafScale: 1.5,
      leafCount: 6,
      palette: PALETTES.deep,
    }),
  },
  "arrowhead-plant": {
    tint: "lilac",
    container: createPot("classic", "rose"),
    plant: drawBroadleaf({
      habit: "full",
      leaf: VARIEGATED_LEAVES.syngonium,
      palette: PALETTES.fresh,
    }),
  },
  anthurium: {
    tint: "green",
    container: createPot("cylinder", "cream"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: IRREGULAR_FLOWERS.anthurium,
      flowerScale: 1.25,
      foliage: drawBroadleaf({
        habit: "low",
        leaf: createLeaf("heart"),
        palette: PALETTES.deep,
      }),
    }),
  },
};
