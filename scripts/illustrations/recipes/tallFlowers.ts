import { PALETTES } from "../drawing/colors";
import { scalePart } from "../drawing/svg";
import { drawBroadleaf } from "../forms/broadleaf";
import { drawFlowerStems } from "../forms/flowerStems";
import { drawGrass } from "../forms/grass";
import { drawRosette } from "../forms/rosette";
import { drawUprightStalk } from "../forms/uprightStalk";
import { createBlade } from "../parts/blades";
import { createPot, SOIL_MOUND } from "../parts/containers";
import { DAISIES } from "../parts/daisies";
import { drawTrio, FLOWERS } from "../parts/flowers";
import { INFLORESCENCES } from "../parts/inflorescences";
import { IRREGULAR_FLOWERS } from "../parts/irregularFlowers";
import { createLeaf } from "../parts/leaves";

import type { Recipes } from "./recipe";

export const TALL_FLOWER_RECIPES: Recipes = {
  sunflower: {
    tint: "yellow",
    container: createPot("classic", "teal"),
    plant: drawUprightStalk({
      height: 58,
      leaf: createLeaf("heart"),
      leafScale: 0.98,
      leafCount: 3,
      leafyRatio: 0.42,
      petioleLength: 3,
      apex: scalePart(DAISIES.sunflower, 2.4),
    }),
  },
  snapdragon: {
    tint: "green",
    container: createPot("classic", "blue"),
    plant: drawFlowerStems({
      arrangement: "spikeTrio",
      flower: INFLORESCENCES.snapdragons,
      foliage: drawRosette({
        leaf: createLeaf("lance"),
        leafScale: 0.9,
        stalkLength: 12,
        count: 11,
        spread: 68,
      }),
    }),
  },
  carnation: {
    tint: "peach",
    container: createPot("jar", "blue"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: IRREGULAR_FLOWERS.carnations,
      flowerScale: 1.3,
      stemColor: PALETTES.blue[1],
      foliage: drawGrass({
        shoot: createBlade({ width: 3.6 }),
        count: 13,
        length: 42,
        droop: 10,
        palette: PALETTES.blue,
      }),
    }),
  },
  dahlia: {
    tint: "sand",
    container: createPot("tub", "teal"),
    plant: drawFlowerStems({
      arrangement: "pair",
      flower: DAISIES.dahlia,
      flowerScale: 1.9,
      foliage: drawBroadleaf({
        habit: "low",
        leaf: createLeaf("serrated"),
        palette: PALETTES.deep,
      }),
    }),
  },
  gerbera: {
    tint: "sage",
    container: createPot("cylinder", "ochre"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: DAISIES.gerbera,
      flowerScale: 1.65,
      foliage: drawRosette({
        leaf: createLeaf("jagged"),
        leafScale: 1.05,
        stalkLength: 5,
        count: 7,
        spread: 68,
      }),
    }),
  },
  stock: {
    tint: "sand",
    container: createPot("classic", "teal"),
    plant: drawFlowerStems({
      arrangement: "spikeTrio",
      flower: INFLORESCENCES.stocks,
      foliage: drawRosette({
        leaf: createLeaf("oblong"),
        leafScale: 0.95,
        stalkLength: 10,
        spread: 66,
        palette: PALETTES.silver,
      }),
    }),
  },
  hollyhock: {
    tint: "green",
    container: SOIL_MOUND,
    plant: drawFlowerStems({
      arrangement: "spikeTrio",
      flower: INFLORESCENCES.hollyhocks,
      foliage: drawBroadleaf({
        habit: "low",
        leaf: createLeaf("gourd"),
        leafScale: 0.85,
      }),
    }),
  },
  tulip: {
    tint: "lilac",
    container: createPot("cylinder", "blue"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: IRREGULAR_FLOWERS.tulips,
      flowerScale: 1.45,
      foliage: drawGrass({
        shoot: createBlade({ width: 12 }),
        count: 5,
        length: 46,
        spread: 44,
        droop: 2,
        sideRatio: 1,
        palette: PALETTES.blue,
      }),
    }),
  },
  "bunch-flowered-narcissus": {
    tint: "lilac",
    container: createPot("bowl", "teal"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: drawTrio(FLOWERS.narcissus),
      flowerScale: 1.2,
      foliage: drawGrass({
        shoot: createBlade({ width: 4.8 }),
        count: 13,
        length: 56,
        spread: 36,
        droop: 4,
        baseWidth: 28,
      }),
    }),
  },
  "madonna-lily": {
    tint: "lilac",
    container: createPot("jar", "terracotta"),
    plant: drawUprightStalk({
      height: 58,
      leaf: createLeaf("lance"),
      leafScale: 1.05,
      leafCount: 10,
      leafyRatio: 0.66,
      petioleLength: 0,
      apex: scalePart(drawTrio(FLOWERS.lily), 2.1),
    }),
  },
  canna: {
    tint: "yellow",
    container: createPot("tub", "blue"),
    plant: drawFlowerStems({
      arrangement: "pair",
      flower: IRREGULAR_FLOWERS.canna,
      flowerScale: 1.5,
      foliage: drawRosette({
        leaf: createLeaf("veined", { veinColor: "#D9B05A", veinWidth: 0.5 }),
        leafScale: 1.4,
        stalkLength: 9,
        count: 5,
        spread: 52,
      }),
    }),
  },
  "bird-of-paradise": {
    tint: "sage",
    container: createPot("cylinder", "terracotta"),
    plant: drawFlowerStems({
      arrangement: "pair",
      flower: IRREGULAR_FLOWERS.strelitzia,
      flowerScale: 1.35,
      foliage: drawRosette({
        leaf: createLeaf("oblong"),
        leafScale: 1.15,
        stalkLength: 15,
        count: 5,
        spread: 50,
      }),
    }),
  },
};
