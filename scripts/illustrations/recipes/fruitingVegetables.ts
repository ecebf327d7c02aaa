import { PALETTES } from "../drawing/colors";
import { scalePart } from "../drawing/svg";
import { drawCereal } from "../forms/cereal";
import { drawClimber } from "../forms/climber";
import { drawFruitingBush } from "../forms/fruitingBush";
import { drawShrub } from "../forms/shrub";
import { drawSprawler } from "../forms/sprawler";
import { drawUprightStalk } from "../forms/uprightStalk";
import { createBlade } from "../parts/blades";
import { createPot, SOIL_MOUND } from "../parts/containers";
import { FLOWERS } from "../parts/flowers";
import { GROUND_CROPS } from "../parts/groundCrops";
import { IRREGULAR_FLOWERS } from "../parts/irregularFlowers";
import {
  createDigitateLeaf,
  createLeaf,
  createPinnateLeaf,
} from "../parts/leaves";
import { HANGING_VEGETABLES, UPRIGHT_VEGETABLES } from "../parts/vegetables";

import type { Recipes } from "./recipe";

export const FRUITING_VEGETABLE_RECIPES: Recipes = {
  tomato: {
    tint: "peach",
    container: createPot("classic", "teal"),
    plant: drawFruitingBush({
      leaf: createLeaf("serrated"),
      fruit: HANGING_VEGETABLES.tomatoes,
      fruitCount: 4,
      fruitScale: 1.18,
      hasStake: true,
    }),
  },
  cucumber: {
    tint: "sand",
    container: createPot("classic", "terracotta"),
    plant: drawClimber({
      support: "lattice",
      leaf: createLeaf("maple"),
      leafScale: 0.88,
      palette: PALETTES.lime,
      fruit: HANGING_VEGETABLES.cucumber,
      fruitScale: 1.3,
      flower: FLOWERS.squash,
    }),
  },
  "sweet-pepper": {
    tint: "green",
    container: createPot("classic", "cream"),
    plant: drawFruitingBush({
      leaf: createLeaf("ovate"),
      fruit: HANGING_VEGETABLES.sweetPeppers,
      fruitCount: 3,
      fruitScale: 1.2,
    }),
  },
  "chilli-pepper": {
    tint: "yellow",
    container: createPot("classic", "terracotta"),
    plant: drawFruitingBush({
      leaf: createLeaf("elliptic"),
      leafScale: 0.92,
      fruit: HANGING_VEGETABLES.chillies,
      fruitCount: 5,
      fruitScale: 1.1,
    }),
  },
  eggplant: {
    tint: "green",
    container: createPot("classic", "ochre"),
    plant: drawFruitingBush({
      leaf: createLeaf("scalloped"),
      palette: PALETTES.fresh,
      fruit: HANGING_VEGETABLES.eggplant,
      fruitCount: 2,
      fruitScale: 1.35,
    }),
  },
  okra: {
    tint: "peach",
    container: createPot("classic", "blue"),
    plant: drawUprightStalk({
      height: 70,
      leaf: createLeaf("maple"),
      leafScale: 0.95,
      leafCount: 2,
      leafyRatio: 0.16,
      petioleLength: 12,
      palette: PALETTES.deep,
      axilPart: scalePart(HANGING_VEGETABLES.okraPod, 1.25),
      axilCount: 4,
      apex: scalePart(FLOWERS.okra, 1.3),
    }),
  },
  zucchini: {
    tint: "yellow",
    container: SOIL_MOUND,
    plant: drawSprawler({
      leaf: createLeaf("maple", { veinColor: "#D5EBD0" }),
      palette: PALETTES.fresh,
      fruit: GROUND_CROPS.zucchinis,
      flower: FLOWERS.squash,
    }),
  },
  pumpkin: {
    tint: "sage",
    container: SOIL_MOUND,
    plant: drawSprawler({
      leaf: createLeaf("gourd"),
      fruit: GROUND_CROPS.pumpkin,
    }),
  },
  "butternut-squash": {
    tint: "lilac",
    container: SOIL_MOUND,
    plant: drawSprawler({
      leaf: createLeaf("kidney"),
      leafScale: 1.05,
      fruit: GROUND_CROPS.butternut,
      flower: FLOWERS.squash,
    }),
  },
  "bottle-gourd": {
    tint: "peach",
    container: createPot("trough", "teal"),
    plant: drawClimber({
      support: "pergola",
      leaf: createLeaf("gourd"),
      fruit: HANGING_VEGETABLES.bottleGourd,
      fruitScale: 1.25,
      flower: FLOWERS.whiteBlossom,
    }),
  },
  luffa: {
    tint: "lilac",
    container: createPot("trough", "terracotta"),
    plant: drawClimber({
      support: "pergola",
      leaf: createLeaf("maple"),
      fruit: HANGING_VEGETABLES.luffa,
      fruitScale: 1.2,
      flower: FLOWERS.squash,
      flowerScale: 0.85,
    }),
  },
  "green-bean": {
    tint: "peach",
    container: createPot("classic", "blue"),
    plant: drawClimber({
      support: "tripod",
      leaf: createLeaf("heart"),
      palette: PALETTES.deep,
      fruit: HANGING_VEGETABLES.greenBeans,
      fruitScale: 1.2,
      flower: IRREGULAR_FLOWERS.bean,
      flowerScale: 0.5,
    }),
  },
  "broad-bean": {
    tint: "lilac",
    container: createPot("classic", "ochre"),
    plant: drawUprightStalk({
      height: 62,
      leaf: createPinnateLeaf(createLeaf("oval"), {
        pairCount: 2,
        leafletScale: 0.4,
      }),
      leafScale: 1.4,
      leafCount: 6,
      palette: PALETTES.deep,
      axilPart: scalePart(HANGING_VEGETABLES.broadBeanPod, 1.35),
      axilCount: 3,
      apex: scalePart(IRREGULAR_FLOWERS.pea, 0.8),
    }),
  },
  pea: {
    tint: "yellow",
    container: createPot("classic", "teal"),
    plant: drawClimber({
      support: "lattice",
      leaf: createDigitateLeaf(createLeaf("oval"), { count: 2, spread: 48 }),
      palette: PALETTES.blue,
      fruit: HANGING_VEGETABLES.peaPod,
      fruitScale: 1.35,
      flower: IRREGULAR_FLOWERS.pea,
    }),
  },
  chickpea: {
    tint: "sage",
    container: createPot("classic", "terracotta"),
    plant: drawShrub({
      leaf: createPinnateLeaf(createLeaf("oval"), {
        pairCount: 4,
        leafletScale: 0.24,
      }),
      leafScale: 0.9,
      leafCount: 40,
      ornament: HANGING_VEGETABLES.chickpeaPod,
      ornamentCount: 7,
      ornamentScale: 0.85,
    }),
  },
  "sweet-corn": {
    tint: "sage",
    container: SOIL_MOUND,
    plant: drawCereal({
      shoot: createBlade({ width: 9 }),
      ear: UPRIGHT_VEGETABLES.cornCob,
    }),
  },
};
