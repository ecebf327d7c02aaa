import { COLORS, PALETTES } from "../drawing/colors";
import { scalePart } from "../drawing/svg";
import { drawPadCactus } from "../forms/cactus";
import { drawClimber } from "../forms/climber";
import { drawFlowerStems } from "../forms/flowerStems";
import { drawFruitingBush } from "../forms/fruitingBush";
import { drawPalm } from "../forms/palm";
import { drawRosette } from "../forms/rosette";
import { drawRunners } from "../forms/runners";
import { drawSprawler } from "../forms/sprawler";
import { createBlade } from "../parts/blades";
import { createPot, SOIL_MOUND } from "../parts/containers";
import { FLOWERS } from "../parts/flowers";
import { GROUND_CROPS } from "../parts/groundCrops";
import { createDigitateLeaf, createLeaf } from "../parts/leaves";
import { createSprig, createStalkedLeaf } from "../parts/shoots";
import { HANGING_FRUITS, PRICKLY_PEAR_FRUIT } from "../parts/softFruits";
import { TREE_FRUITS } from "../parts/treeFruits";

import type { Recipes } from "./recipe";

export const FRUIT_RECIPES: Recipes = {
  "date-palm": {
    tint: "yellow",
    container: SOIL_MOUND,
    plant: drawPalm({
      shoot: createSprig({
        leaf: createLeaf("linear"),
        leafScale: 0.36,
        nodeCount: 11,
        leafAngle: 42,
        bareRatio: 0.22,
        stemWidth: 1,
      }),
      count: 9,
      length: 42,
      sideRatio: 1,
      spread: 82,
      trunkColor: "#A87A4A",
      fruit: TREE_FRUITS.dates,
    }),
  },
  grape: {
    tint: "green",
    container: createPot("trough", "wood"),
    plant: drawClimber({
      support: "pergola",
      leaf: createLeaf("maple"),
      leafScale: 1.05,
      palette: PALETTES.fresh,
      vineColor: COLORS.bark,
      fruit: HANGING_FRUITS.grapes,
      fruitScale: 1.3,
    }),
  },
  banana: {
    tint: "lilac",
    container: createPot("tub", "terracotta"),
    plant: drawPalm({
      shoot: createBlade({ width: 15, baseRatio: 0.05, texture: "ribbed" }),
      count: 5,
      spread: 74,
      length: 42,
      droop: 8,
      frontRatio: 1,
      palette: PALETTES.fresh,
      trunkColor: "#A5BE62",
      fruit: TREE_FRUITS.bananas,
    }),
  },
  papaya: {
    tint: "sage",
    container: createPot("classic", "ochre"),
    plant: drawPalm({
      shoot: createStalkedLeaf({
        leaf: createLeaf("papaya"),
        leafScale: 0.88,
        stalkWidth: 1,
      }),
      count: 5,
      length: 15,
      spread: 84,
      droop: 0,
      sideRatio: 1.5,
      trunkColor: COLORS.paleBark,
      fruit: scalePart(TREE_FRUITS.papayas, 1.15),
    }),
  },
  strawberry: {
    tint: "green",
    container: createPot("classic", "ochre"),
    plant: drawRunners({
      pendant: HANGING_FRUITS.strawberry,
      foliage: drawFlowerStems({
        arrangement: "trio",
        flower: FLOWERS.whiteBlossom,
        flowerScale: 0.8,
        foliage: drawRosette({
          leaf: createDigitateLeaf(createLeaf("serrated"), {
            count: 3,
            spread: 74,
          }),
          leafScale: 1.05,
          stalkLength: 36,
          count: 7,
          frontRatio: 0.3,
        }),
      }),
    }),
  },
  watermelon: {
    tint: "peach",
    container: SOIL_MOUND,
    plant: drawSprawler({
      leaf: createLeaf("fig"),
      palette: PALETTES.silver,
      fruit: GROUND_CROPS.watermelon,
    }),
  },
  melon: {
    tint: "green",
    container: SOIL_MOUND,
    plant: drawSprawler({
      leaf: createLeaf("gourd"),
      leafScale: 0.92,
      palette: PALETTES.fresh,
      fruit: GROUND_CROPS.melon,
      flower: FLOWERS.squash,
    }),
  },
  "passion-fruit": {
    tint: "sand",
    container: createPot("classic", "teal"),
    plant: drawClimber({
      support: "lattice",
      leaf: createDigitateLeaf(createLeaf("elliptic"), {
        count: 3,
        spread: 48,
      }),
      leafScale: 1.1,
      fruit: HANGING_FRUITS.passionFruit,
      fruitScale: 1.3,
      flower: FLOWERS.passionflower,
      flowerScale: 1.2,
    }),
  },
  "prickly-pear": {
    tint: "sand",
    container: SOIL_MOUND,
    plant: drawPadCactus({
      layout: "branching",
      palette: PALETTES.blue,
      areoleColor: COLORS.cream,
      areoleCount: 9,
      fruit: PRICKLY_PEAR_FRUIT,
    }),
  },
  "cape-gooseberry": {
    tint: "lilac",
    container: createPot("classic", "blue"),
    plant: drawFruitingBush({
      leaf: createLeaf("heart"),
      leafScale: 0.85,
      fruit: HANGING_FRUITS.physalis,
      fruitCount: 4,
      fruitScale: 1.2,
    }),
  },
};
