import { COLORS, PALETTES } from "../drawing/colors";
import { drawBroadleaf } from "../forms/broadleaf";
import { drawCanePlant } from "../forms/cane";
import { drawFern } from "../forms/fern";
import { drawRosette } from "../forms/rosette";
import { drawTree } from "../forms/tree";
import { drawUprightStalk } from "../forms/uprightStalk";
import { createBlade } from "../parts/blades";
import { createPot } from "../parts/containers";
import {
  createDigitateLeaf,
  createLeaf,
  createPinnateLeaf,
} from "../parts/leaves";
import { RUBBER_SHEATH, VARIEGATED_LEAVES } from "../parts/variegatedLeaves";

import type { Recipes } from "./recipe";

export const INDOOR_TREE_RECIPES: Recipes = {
  "rubber-plant": {
    tint: "peach",
    container: createPot("cylinder", "ochre"),
    plant: drawUprightStalk({
      height: 54,
      leaf: VARIEGATED_LEAVES.rubber,
      leafScale: 1.3,
      leafCount: 6,
      palette: PALETTES.deep,
      stemColor: COLORS.bark,
      apex: RUBBER_SHEATH,
    }),
  },
  "fiddle-leaf-fig": {
    tint: "sand",
    container: createPot("cylinder", "terracotta"),
    plant: drawUprightStalk({
      height: 54,
      leaf: createLeaf("fiddle", { veinColor: "#C4DF9A" }),
      leafScale: 1.3,
      leafCount: 6,
      petioleLength: 4,
      stemColor: COLORS.bark,
    }),
  },
  "weeping-fig": {
    tint: "green",
    container: createPot("cylinder", "terracotta"),
    plant: drawTree({
      crown: "round",
      trunk: "braided",
      leaf: createLeaf("elliptic", { marginColor: "#D5E8B8", marginWidth: 1 }),
      leafScale: 0.6,
      leafCount: 56,
      palette: PALETTES.deep,
      isWeeping: true,
    }),
  },
  "corn-plant": {
    tint: "yellow",
    container: createPot("cylinder", "teal"),
    plant: drawCanePlant({
      stand: "stout",
      shoot: createBlade({
        width: 10,
        baseRatio: 0.35,
        stripeColor: "#C9DD6A",
      }),
      count: 7,
      length: 40,
      spread: 80,
      droop: 15,
      palette: PALETTES.deep,
    }),
  },
  "lucky-bamboo": {
    tint: "peach",
    container: createPot("jar", "blue"),
    plant: drawCanePlant({
      stand: "bamboo",
      shoot: createBlade({ width: 6.5, baseRatio: 0.25 }),
      count: 5,
      length: 29,
      spread: 46,
      droop: 3,
    }),
  },
  "dragon-tree": {
    tint: "sand",
    container: createPot("cylinder", "rose"),
    plant: drawCanePlant({
      stand: "slender",
      shoot: createBlade({ width: 2.8, marginColor: "#B0405A" }),
      count: 19,
      length: 29,
      spread: 108,
      droop: 3,
    }),
  },
  "areca-palm": {
    tint: "yellow",
    container: createPot("tub", "wood"),
    plant: drawFern({
      leaf: createLeaf("linear"),
      leafScale: 0.68,
      nodeCount: 10,
      leafAngle: 46,
      bareRatio: 0.36,
      length: 84,
      spread: 38,
      frontRatio: 0.66,
      stemColor: "#B5B548",
      stemWidth: 1.3,
    }),
  },
  "parlour-palm": {
    tint: "lilac",
    container: createPot("classic", "cream"),
    plant: drawRosette({
      leaf: createPinnateLeaf(createLeaf("lance"), {
        pairCount: 5,
        leafletScale: 0.4,
      }),
      leafScale: 1.5,
      stalkLength: 42,
      count: 9,
      spread: 44,
      frontRatio: 0.3,
      baseWidth: 6,
      stalkWidth: 0.8,
    }),
  },
  "ponytail-palm": {
    tint: "sage",
    container: createPot("bowl", "terracotta"),
    plant: drawCanePlant({
      stand: "swollen",
      shoot: createBlade({ width: 2.8 }),
      count: 27,
      length: 32,
      spread: 96,
      droop: 30,
      sideRatio: 1.4,
    }),
  },
  "spineless-yucca": {
    tint: "peach",
    container: createPot("classic", "blue"),
    plant: drawCanePlant({
      stand: "single",
      shoot: createBlade({ width: 6.5 }),
      count: 13,
      length: 48,
      spread: 74,
    }),
  },
  "dwarf-umbrella-tree": {
    tint: "sand",
    container: createPot("classic", "terracotta"),
    plant: drawBroadleaf({
      habit: "bold",
      leaf: createDigitateLeaf(createLeaf("oblong"), { count: 7, spread: 144 }),
      leafScale: 1.05,
    }),
  },
};
