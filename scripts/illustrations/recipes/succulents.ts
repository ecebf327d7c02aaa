import { COLORS, PALETTES } from "../drawing/colors";
import { scalePart } from "../drawing/svg";
import {
  drawBarrelCactus,
  drawPadCactus,
  drawSegmentedCactus,
} from "../forms/cactus";
import { drawFlowerStems } from "../forms/flowerStems";
import { drawRosette } from "../forms/rosette";
import { drawSucculentRosette } from "../forms/succulentRosette";
import { drawSwordRosette } from "../forms/swordRosette";
import { drawThickBranches } from "../forms/thickBranches";
import { drawTree } from "../forms/tree";
import { createPot, SOIL_MOUND } from "../parts/containers";
import { drawTrio, FLOWERS } from "../parts/flowers";
import { INFLORESCENCES } from "../parts/inflorescences";
import { IRREGULAR_FLOWERS } from "../parts/irregularFlowers";
import { createLeaf } from "../parts/leaves";
import { VARIEGATED_LEAVES } from "../parts/variegatedLeaves";

import type { Recipes } from "./recipe";

export const SUCCULENT_RECIPES: Recipes = {
  "aloe-vera": {
    tint: "sand",
    container: createPot("classic", "terracotta"),
    plant: drawSwordRosette({
      width: 12,
      baseRatio: 0.95,
      count: 9,
      spread: 50,
      palette: PALETTES.blue,
      toothColor: "#A5D2B0",
      texture: "spotted",
    }),
  },
  "jade-plant": {
    tint: "yellow",
    container: createPot("bowl", "blue"),
    plant: drawTree({
      crown: "spreading",
      trunk: "gnarled",
      leaf: VARIEGATED_LEAVES.jade,
      leafScale: 0.62,
      leafCount: 42,
    }),
  },
  "mexican-snowball": {
    tint: "peach",
    container: createPot("bowl", "terracotta"),
    plant: drawSucculentRosette({
      leafShape: "blunt",
      leavesPerWhorl: 9,
      color: "#7DB5AC",
      tipColor: "#D9BFC4",
    }),
  },
  "flaming-katy": {
    tint: "green",
    container: createPot("cylinder", "ochre"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: INFLORESCENCES.kalanchoe,
      flowerScale: 1.5,
      foliage: drawRosette({
        leaf: createLeaf("ruffled", { veinWidth: 0 }),
        leafScale: 1,
        stalkLength: 14,
        count: 7,
        spread: 58,
        frontRatio: 0.2,
      }),
    }),
  },
  houseleek: {
    tint: "sand",
    container: createPot("trough", "teal"),
    plant: drawSucculentRosette({
      leafShape: "pointed",
      leavesPerWhorl: 12,
      color: "#6DAE62",
      tipColor: "#A03650",
      hasOffsets: true,
    }),
  },
  "desert-rose": {
    tint: "sage",
    container: createPot("bowl", "ochre"),
    plant: drawThickBranches({
      leaf: createLeaf("spoon"),
      leafScale: 0.6,
      leafCount: 5,
      hasCaudex: true,
      flower: scalePart(FLOWERS.desertRose, 1.05),
    }),
  },
  "century-plant": {
    tint: "peach",
    container: SOIL_MOUND,
    plant: drawSwordRosette({
      width: 15,
      count: 9,
      spread: 56,
      droop: 6,
      palette: PALETTES.steel,
      marginColor: "#E6DC8E",
      toothColor: COLORS.bark,
    }),
  },
  "crown-of-thorns": {
    tint: "yellow",
    container: createPot("classic", "teal"),
    plant: drawThickBranches({
      leaf: createLeaf("oblong"),
      leafScale: 0.6,
      leafCount: 5,
      spread: 115,
      palette: PALETTES.fresh,
      barkColor: "#8C6E5A",
      hasThorns: true,
      flower: scalePart(drawTrio(FLOWERS.euphorbia), 0.8),
    }),
  },
  "holiday-cactus": {
    tint: "lilac",
    container: createPot("classic", "ochre"),
    plant: drawSegmentedCactus({ flower: IRREGULAR_FLOWERS.schlumbergera }),
  },
  "golden-barrel-cactus": {
    tint: "sand",
    container: createPot("bowl", "terracotta"),
    plant: drawBarrelCactus({ color: "#4A9E58", spineColor: "#F6D862" }),
  },
  "bunny-ears-cactus": {
    tint: "peach",
    container: createPot("classic", "teal"),
    plant: drawPadCactus({
      layout: "ears",
      palette: PALETTES.fresh,
      areoleColor: "#FBF0B0",
      areoleCount: 24,
    }),
  },
};
