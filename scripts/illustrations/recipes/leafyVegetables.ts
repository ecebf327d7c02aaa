import { COLORS, PALETTES } from "../drawing/colors";
import { scalePart } from "../drawing/svg";
import { drawBroadleaf } from "../forms/broadleaf";
import { drawFlowerStems } from "../forms/flowerStems";
import { drawHead } from "../forms/head";
import { drawHerbBush } from "../forms/herbBush";
import { drawRosette } from "../forms/rosette";
import { drawSpears } from "../forms/spears";
import { createPot, SOIL_MOUND } from "../parts/containers";
import { FLOWERS } from "../parts/flowers";
import { GROUND_CROPS } from "../parts/groundCrops";
import {
  createDigitateLeaf,
  createLeaf,
  createThreadLeaf,
} from "../parts/leaves";
import { UPRIGHT_VEGETABLES } from "../parts/vegetables";

import type { Recipes } from "./recipe";

export const LEAFY_VEGETABLE_RECIPES: Recipes = {
  molokhia: {
    tint: "sand",
    container: createPot("trough", "terracotta"),
    plant: drawHerbBush({
      habit: "sparse",
      leaf: createLeaf("serrated"),
      leafScale: 0.85,
      nodeCount: 3,
      leafAngle: 44,
      bareRatio: 0.25,
      tipRatio: 0.75,
      stemColor: "#8E7A48",
      stemWidth: 2,
      flower: scalePart(FLOWERS.squash, 0.42),
    }),
  },
  lettuce: {
    tint: "peach",
    container: createPot("bowl", "teal"),
    plant: drawHead({
      leaf: createLeaf("ruffled"),
      leafScale: 0.95,
      palette: PALETTES.fresh,
      head: GROUND_CROPS.lettuceHeart,
    }),
  },
  spinach: {
    tint: "yellow",
    container: createPot("classic", "terracotta"),
    plant: drawRosette({
      leaf: createLeaf("spade"),
      leafScale: 1.15,
      stalkLength: 47,
      spread: 44,
      palette: PALETTES.deep,
      stalkColor: COLORS.paleStem,
    }),
  },
  rocket: {
    tint: "sand",
    container: createPot("classic", "blue"),
    plant: drawRosette({
      leaf: createLeaf("lobed"),
      leafScale: 1.6,
      stalkLength: 36,
      count: 9,
      spread: 40,
      frontRatio: 0.25,
      palette: PALETTES.fresh,
    }),
  },
  "swiss-chard": {
    tint: "green",
    container: createPot("classic", "cream"),
    plant: drawRosette({
      leaf: createLeaf("ruffled", { veinColor: "#E5485A", veinWidth: 1.1 }),
      leafScale: 1.3,
      stalkLength: 40,
      count: 7,
      spread: 36,
      frontRatio: 0.62,
      palette: PALETTES.deep,
      stalkColor: "#E5485A",
      stalkWidth: 3.4,
    }),
  },
  cabbage: {
    tint: "sand",
    container: SOIL_MOUND,
    plant: drawHead({
      leaf: createLeaf("ruffled"),
      palette: PALETTES.blue,
      head: GROUND_CROPS.cabbage,
    }),
  },
  cauliflower: {
    tint: "lilac",
    container: SOIL_MOUND,
    plant: drawHead({
      leaf: createLeaf("scalloped", { veinColor: "#CDE7BC" }),
      head: GROUND_CROPS.cauliflower,
    }),
  },
  broccoli: {
    tint: "yellow",
    container: SOIL_MOUND,
    plant: drawHead({
      leaf: createLeaf("curly"),
      leafScale: 0.78,
      palette: PALETTES.blue,
      head: GROUND_CROPS.broccoli,
    }),
  },
  kale: {
    tint: "peach",
    container: createPot("classic", "ochre"),
    plant: drawRosette({
      leaf: createLeaf("curly", { veinColor: "#C5E3D3" }),
      leafScale: 1.55,
      stalkLength: 38,
      count: 7,
      spread: 38,
      frontRatio: 0.3,
      palette: PALETTES.blue,
      stalkColor: "#C5E3D3",
      stalkWidth: 2,
    }),
  },
  "pak-choi": {
    tint: "lilac",
    container: createPot("classic", "terracotta"),
    plant: drawRosette({
      leaf: createLeaf("spade", { veinColor: "#EAF4D8", veinWidth: 1 }),
      leafScale: 1.3,
      stalkLength: 38,
      count: 7,
      spread: 26,
      frontRatio: 0.7,
      sideRatio: 0.85,
      baseWidth: 18,
      stalkColor: "#F2F8E2",
      stalkWidth: 8,
    }),
  },
  celery: {
    tint: "sand",
    container: createPot("classic", "teal"),
    plant: drawRosette({
      leaf: createDigitateLeaf(createLeaf("maple"), { count: 3, spread: 62 }),
      leafScale: 0.9,
      stalkLength: 56,
      spread: 20,
      sideRatio: 0.85,
      frontRatio: 0.8,
      baseWidth: 22,
      palette: PALETTES.fresh,
      stalkColor: COLORS.paleStem,
      stalkWidth: 5,
    }),
  },
  artichoke: {
    tint: "lilac",
    container: createPot("jar", "terracotta"),
    plant: drawFlowerStems({
      arrangement: "pair",
      flower: UPRIGHT_VEGETABLES.artichoke,
      flowerScale: 1.55,
      stemColor: PALETTES.silver[0],
      foliage: drawRosette({
        leaf: createLeaf("thistle"),
        leafScale: 1.35,
        stalkLength: 5,
        count: 7,
        spread: 70,
        palette: PALETTES.silver,
      }),
    }),
  },
  asparagus: {
    tint: "peach",
    container: createPot("trough", "wood"),
    plant: drawSpears({
      spear: UPRIGHT_VEGETABLES.asparagusSpear,
      foliage: drawRosette({
        leaf: createThreadLeaf(0.6),
        leafScale: 1.2,
        stalkLength: 50,
        count: 2,
        spread: 28,
        frontRatio: 1,
        baseWidth: 24,
        stalkWidth: 0.5,
      }),
    }),
  },
  purslane: {
    tint: "yellow",
    container: createPot("bowl", "teal"),
    plant: drawHerbBush({
      habit: "cushion",
      leaf: createLeaf("spoon"),
      leafScale: 0.46,
      nodeCount: 4,
      tipRatio: 0.9,
      palette: PALETTES.fresh,
      stemColor: "#CB5560",
      stemWidth: 2.4,
    }),
  },
  "khubeza-mallow": {
    tint: "sand",
    container: createPot("classic", "rose"),
    plant: drawFlowerStems({
      arrangement: "spikeTrio",
      flower: FLOWERS.mallow,
      flowerScale: 0.62,
      foliage: drawBroadleaf({ habit: "full", leaf: createLeaf("kidney") }),
    }),
  },
};
