import { COLORS, PALETTES } from "../drawing/colors";
import { placePart, scalePart } from "../drawing/svg";
import { drawFlowerStems } from "../forms/flowerStems";
import { drawGrass } from "../forms/grass";
import { drawHerbBush } from "../forms/herbBush";
import { drawRootCrop } from "../forms/rootCrop";
import { drawRosette } from "../forms/rosette";
import { drawShrub } from "../forms/shrub";
import { drawTuberCrop } from "../forms/tuberCrop";
import { drawUprightStalk } from "../forms/uprightStalk";
import { createBlade } from "../parts/blades";
import { createPot, SOIL_MOUND, SOIL_SECTION } from "../parts/containers";
import { DAISIES } from "../parts/daisies";
import { FLOWERS } from "../parts/flowers";
import {
  drawBudSpike,
  drawPompom,
  INFLORESCENCES,
} from "../parts/inflorescences";
import { createLeaf, createThreadLeaf } from "../parts/leaves";
import { drawUmbel } from "../parts/petals";
import { ROOTS, TUBERS } from "../parts/roots";
import { HANGING_VEGETABLES } from "../parts/vegetables";

import type { Recipes } from "./recipe";

export const FLOWERING_HERB_RECIPES: Recipes = {
  dill: {
    tint: "sage",
    container: createPot("classic", "terracotta"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: drawUmbel("#EFD23F", 7),
      flowerScale: 1.3,
      foliage: drawRosette({
        leaf: createThreadLeaf(0.8),
        leafScale: 1.15,
        stalkLength: 16,
        spread: 62,
      }),
    }),
  },
  lavender: {
    tint: "lilac",
    container: createPot("classic", "cream"),
    plant: drawFlowerStems({
      arrangement: "spikeFan",
      flower: drawBudSpike("#9B78DC", 19),
      flowerScale: 1.25,
      stemColor: PALETTES.silver[1],
      foliage: drawGrass({
        shoot: createBlade({ width: 4.6 }),
        length: 38,
        spread: 62,
        droop: 0,
        palette: PALETTES.silver,
      }),
    }),
  },
  chamomile: {
    tint: "lilac",
    container: createPot("classic", "ochre"),
    plant: drawFlowerStems({
      arrangement: "seven",
      flower: DAISIES.chamomile,
      flowerScale: 1.1,
      foliage: drawRosette({
        leaf: createThreadLeaf(1.3),
        leafScale: 0.85,
        stalkLength: 10,
        palette: PALETTES.fresh,
      }),
    }),
  },
  lemongrass: {
    tint: "lilac",
    container: SOIL_MOUND,
    plant: drawRootCrop({
      root: ROOTS.lemongrass,
      crownHeight: 25,
      foliage: drawGrass({
        shoot: createBlade({ width: 3.6 }),
        count: 21,
        length: 62,
        spread: 42,
        droop: 26,
        sideRatio: 0.95,
        baseWidth: 30,
        palette: PALETTES.fresh,
      }),
    }),
  },
  chives: {
    tint: "green",
    container: createPot("cylinder", "cream"),
    plant: drawFlowerStems({
      arrangement: "five",
      flower: drawPompom("#B66FCF"),
      flowerScale: 0.85,
      foliage: drawGrass({
        shoot: createBlade({ width: 2.8, baseRatio: 0.9 }),
        count: 21,
        length: 66,
        spread: 26,
        droop: 0,
        baseWidth: 26,
      }),
    }),
  },
  fennel: {
    tint: "lilac",
    container: SOIL_MOUND,
    plant: drawRootCrop({
      root: ROOTS.fennel,
      rootScale: 1.5,
      crownHeight: 33,
      foliage: drawRosette({
        leaf: createThreadLeaf(),
        leafScale: 1.15,
        stalkLength: 24,
        spread: 36,
        frontRatio: 0.6,
        baseWidth: 37,
        palette: PALETTES.fresh,
        stalkColor: COLORS.paleStem,
        stalkWidth: 2.6,
      }),
    }),
  },
  anise: {
    tint: "lilac",
    container: createPot("classic", "teal"),
    plant: drawFlowerStems({
      arrangement: "five",
      flower: drawUmbel(COLORS.white, 7),
      flowerScale: 1.1,
      foliage: drawRosette({
        leaf: createLeaf("maple"),
        leafScale: 0.62,
        stalkLength: 18,
        count: 7,
        spread: 60,
      }),
    }),
  },
  cumin: {
    tint: "sand",
    container: createPot("jar", "terracotta"),
    plant: drawFlowerStems({
      arrangement: "seven",
      flower: drawUmbel("#E98FB4", 5),
      flowerScale: 1,
      foliage: drawRosette({
        leaf: createThreadLeaf(),
        leafScale: 1,
        stalkLength: 12,
        palette: PALETTES.blue,
      }),
    }),
  },
  "black-seed": {
    tint: "yellow",
    container: createPot("classic", "blue"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: FLOWERS.nigella,
      flowerScale: 1.45,
      foliage: drawRosette({
        leaf: createThreadLeaf(),
        leafScale: 0.95,
        stalkLength: 16,
        count: 7,
      }),
    }),
  },
  ginger: {
    tint: "green",
    container: SOIL_SECTION,
    plant: drawTuberCrop({
      tuber: TUBERS.ginger,
      foliage: drawHerbBush({
        habit: "sparse",
        leaf: createLeaf("lance"),
        leafScale: 0.95,
        nodeCount: 3,
        leafAngle: 42,
        stemWidth: 2.6,
      }),
    }),
  },
  roselle: {
    tint: "green",
    container: createPot("classic", "cream"),
    plant: drawUprightStalk({
      height: 72,
      leaf: createLeaf("lance", { veinColor: "#C9566A" }),
      leafScale: 1.35,
      leafCount: 8,
      leafyRatio: 0.85,
      stemColor: COLORS.crimson,
      axilPart: placePart(HANGING_VEGETABLES.roselleCalyx, {
        y: 3,
        scale: 1.15,
      }),
      axilCount: 4,
      apex: scalePart(FLOWERS.okra, 1.1),
    }),
  },
  henna: {
    tint: "sage",
    container: createPot("jar", "terracotta"),
    plant: drawShrub({
      leaf: createLeaf("elliptic"),
      leafScale: 0.52,
      leafCount: 90,
      ornament: placePart(INFLORESCENCES.henna, { y: 6 }),
      ornamentCount: 7,
    }),
  },
};
