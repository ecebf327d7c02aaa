import { PALETTES } from "../drawing/colors";
import { drawBroadleaf } from "../forms/broadleaf";
import { drawFlowerStems } from "../forms/flowerStems";
import { drawGrass } from "../forms/grass";
import { drawMound } from "../forms/mound";
import { drawRosette } from "../forms/rosette";
import { drawShrub } from "../forms/shrub";
import { createBlade } from "../parts/blades";
import { createPot } from "../parts/containers";
import { DAISIES } from "../parts/daisies";
import { FLOWERS } from "../parts/flowers";
import { drawPompom, INFLORESCENCES } from "../parts/inflorescences";
import { IRREGULAR_FLOWERS } from "../parts/irregularFlowers";
import {
  createLeaf,
  createPinnateLeaf,
  createThreadLeaf,
} from "../parts/leaves";
import { VARIEGATED_LEAVES } from "../parts/variegatedLeaves";

import type { Recipes } from "./recipe";

export const BEDDING_FLOWER_RECIPES: Recipes = {
  "madagascar-periwinkle": {
    tint: "sage",
    container: createPot("classic", "cream"),
    plant: drawMound({
      leaf: createLeaf("oblong"),
      leafScale: 0.72,
      palette: PALETTES.deep,
      ornament: FLOWERS.periwinkle,
      ornamentCount: 7,
    }),
  },
  petunia: {
    tint: "yellow",
    container: createPot("bowl", "terracotta"),
    plant: drawMound({
      leaf: createLeaf("ovate"),
      palette: PALETTES.fresh,
      ornament: FLOWERS.petunia,
      ornamentScale: 1.35,
    }),
  },
  pansy: {
    tint: "green",
    container: createPot("bowl", "blue"),
    plant: drawMound({
      leaf: createLeaf("scalloped"),
      ornament: IRREGULAR_FLOWERS.pansies,
      ornamentCount: 3,
      ornamentScale: 1.65,
    }),
  },
  "moss-rose": {
    tint: "sand",
    container: createPot("bowl", "teal"),
    plant: drawMound({
      leaf: createLeaf("needle"),
      leafScale: 0.45,
      leafCount: 170,
      palette: PALETTES.fresh,
      ornament: FLOWERS.mossRoses,
      ornamentCount: 7,
    }),
  },
  nasturtium: {
    tint: "sage",
    container: createPot("classic", "blue"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: FLOWERS.nasturtium,
      flowerScale: 1.25,
      foliage: drawBroadleaf({
        habit: "full",
        leaf: createLeaf("round", { veinColor: "#D5EBD0" }),
      }),
    }),
  },
  "sweet-alyssum": {
    tint: "lilac",
    container: createPot("trough", "terracotta"),
    plant: drawMound({
      leaf: createLeaf("lance"),
      leafScale: 0.5,
      leafCount: 100,
      ornament: INFLORESCENCES.alyssums,
      ornamentCount: 10,
      ornamentScale: 0.98,
    }),
  },
  "busy-lizzie": {
    tint: "green",
    container: createPot("trough", "cream"),
    plant: drawMound({
      leaf: createLeaf("serrated"),
      palette: PALETTES.deep,
      ornament: FLOWERS.impatiens,
      ornamentCount: 10,
      ornamentScale: 0.88,
    }),
  },
  chrysanthemum: {
    tint: "lilac",
    container: createPot("classic", "rose"),
    plant: drawShrub({
      leaf: createLeaf("lobed"),
      leafScale: 0.8,
      palette: PALETTES.deep,
      ornament: DAISIES.chrysanthemum,
      ornamentCount: 7,
      ornamentScale: 1.25,
    }),
  },
  "african-marigold": {
    tint: "green",
    container: createPot("classic", "terracotta"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: DAISIES.marigold,
      flowerScale: 1.6,
      foliage: drawRosette({
        leaf: createPinnateLeaf(createLeaf("lance"), {
          pairCount: 4,
          leafletScale: 0.36,
        }),
        leafScale: 1.15,
        stalkLength: 12,
        spread: 66,
        palette: PALETTES.deep,
      }),
    }),
  },
  "pot-marigold": {
    tint: "sage",
    container: createPot("classic", "teal"),
    plant: drawFlowerStems({
      arrangement: "five",
      flower: DAISIES.calendula,
      flowerScale: 1.25,
      foliage: drawRosette({
        leaf: createLeaf("oblong"),
        leafScale: 0.95,
        stalkLength: 6,
        spread: 64,
        palette: PALETTES.fresh,
      }),
    }),
  },
  zinnia: {
    tint: "yellow",
    container: createPot("cylinder", "blue"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: DAISIES.zinnias,
      flowerScale: 1.5,
      foliage: drawBroadleaf({
        habit: "low",
        leaf: createLeaf("ovate"),
        leafScale: 0.9,
      }),
    }),
  },
  "zonal-geranium": {
    tint: "sand",
    container: createPot("classic", "terracotta"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: INFLORESCENCES.geranium,
      flowerScale: 1.3,
      foliage: drawBroadleaf({
        habit: "low",
        leaf: VARIEGATED_LEAVES.geranium,
        palette: PALETTES.fresh,
      }),
    }),
  },
  cosmos: {
    tint: "sage",
    container: createPot("cylinder", "cream"),
    plant: drawFlowerStems({
      arrangement: "five",
      flower: DAISIES.cosmos,
      flowerScale: 1.35,
      foliage: drawRosette({
        leaf: createThreadLeaf(),
        leafScale: 0.9,
        stalkLength: 10,
      }),
    }),
  },
  gazania: {
    tint: "lilac",
    container: createPot("bowl", "terracotta"),
    plant: drawFlowerStems({
      arrangement: "spikeTrio",
      flower: DAISIES.gazania,
      flowerScale: 1.45,
      foliage: drawGrass({
        shoot: createBlade({ width: 6, baseRatio: 0.3 }),
        length: 32,
        spread: 72,
        droop: 4,
        sideRatio: 1.1,
        palette: PALETTES.silver,
      }),
    }),
  },
  "globe-amaranth": {
    tint: "green",
    container: createPot("jar", "ochre"),
    plant: drawFlowerStems({
      arrangement: "seven",
      flower: drawPompom("#BC2C8C"),
      flowerScale: 0.8,
      foliage: drawRosette({
        leaf: createLeaf("oblong"),
        leafScale: 0.75,
        stalkLength: 16,
        spread: 60,
      }),
    }),
  },
  celosia: {
    tint: "sand",
    container: createPot("cylinder", "teal"),
    plant: drawFlowerStems({
      arrangement: "spikeTrio",
      flower: INFLORESCENCES.celosias,
      foliage: drawRosette({
        leaf: createLeaf("elliptic"),
        leafScale: 0.95,
        stalkLength: 12,
        spread: 72,
        palette: PALETTES.fresh,
      }),
    }),
  },
};
