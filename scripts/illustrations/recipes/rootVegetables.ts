import { COLORS, PALETTES } from "../drawing/colors";
import { scalePart } from "../drawing/svg";
import { drawBroadleaf } from "../forms/broadleaf";
import { drawGrass } from "../forms/grass";
import { drawHerbBush } from "../forms/herbBush";
import { drawRootCrop } from "../forms/rootCrop";
import { drawRosette } from "../forms/rosette";
import { drawTuberCrop } from "../forms/tuberCrop";
import { createBlade } from "../parts/blades";
import { SOIL_MOUND, SOIL_SECTION } from "../parts/containers";
import { FLOWERS } from "../parts/flowers";
import { createLeaf, createPinnateLeaf } from "../parts/leaves";
import { ROOTS, TUBERS } from "../parts/roots";

import type { Recipes } from "./recipe";

export const ROOT_VEGETABLE_RECIPES: Recipes = {
  beetroot: {
    tint: "green",
    container: SOIL_SECTION,
    plant: drawRootCrop({
      root: ROOTS.beetroot,
      rootScale: 1.4,
      crownHeight: 18,
      foliage: drawRosette({
        leaf: createLeaf("spade", { veinColor: "#C23A6B", veinWidth: 0.9 }),
        leafScale: 1,
        stalkLength: 22,
        count: 7,
        baseWidth: 6,
        stalkColor: "#C23A6B",
      }),
    }),
  },
  kohlrabi: {
    tint: "green",
    container: SOIL_MOUND,
    plant: drawRootCrop({
      root: ROOTS.kohlrabi,
      rootScale: 1.55,
      crownHeight: 34,
      foliage: drawRosette({
        leaf: createLeaf("ruffled"),
        leafScale: 1.05,
        stalkLength: 30,
        count: 5,
        spread: 32,
        sideRatio: 0.85,
        frontRatio: 0.8,
        baseWidth: 22,
        palette: PALETTES.blue,
        stalkColor: "#B87DC4",
        stalkWidth: 2.4,
      }),
    }),
  },
  turnip: {
    tint: "yellow",
    container: SOIL_SECTION,
    plant: drawRootCrop({
      root: ROOTS.turnip,
      rootScale: 1.4,
      crownHeight: 15,
      foliage: drawRosette({
        leaf: createLeaf("lobed"),
        leafScale: 1.3,
        stalkLength: 15,
        count: 7,
        spread: 46,
        baseWidth: 6,
        stalkColor: COLORS.paleStem,
      }),
    }),
  },
  radish: {
    tint: "sage",
    container: SOIL_SECTION,
    plant: drawRootCrop({
      root: ROOTS.radish,
      rootScale: 1.3,
      crownHeight: 12,
      count: 3,
      foliage: drawRosette({
        leaf: createLeaf("scalloped"),
        leafScale: 1,
        stalkLength: 23,
        count: 3,
        spread: 22,
        frontRatio: 1.1,
        baseWidth: 4,
        palette: PALETTES.fresh,
      }),
    }),
  },
  carrot: {
    tint: "green",
    container: SOIL_SECTION,
    plant: drawRootCrop({
      root: ROOTS.carrot,
      rootScale: 1.2,
      crownHeight: 13,
      count: 3,
      foliage: drawRosette({
        leaf: createPinnateLeaf(createLeaf("thistle"), {
          pairCount: 3,
          leafletScale: 0.38,
        }),
        leafScale: 1.25,
        stalkLength: 16,
        count: 3,
        spread: 22,
        frontRatio: 1.1,
        baseWidth: 4,
      }),
    }),
  },
  potato: {
    tint: "sage",
    container: SOIL_SECTION,
    plant: drawTuberCrop({
      tuber: TUBERS.potato,
      foliage: drawHerbBush({
        habit: "branching",
        leaf: createLeaf("veined"),
        leafScale: 0.7,
        nodeCount: 3,
        flower: scalePart(FLOWERS.whiteBlossom, 0.6),
      }),
    }),
  },
  "sweet-potato": {
    tint: "yellow",
    container: SOIL_SECTION,
    plant: drawTuberCrop({
      tuber: TUBERS.sweetPotato,
      foliage: drawBroadleaf({
        habit: "full",
        leaf: createLeaf("heart"),
        palette: PALETTES.fresh,
        stalkColor: "#9A5A80",
      }),
    }),
  },
  onion: {
    tint: "lilac",
    container: SOIL_SECTION,
    plant: drawRootCrop({
      root: ROOTS.onion,
      rootScale: 1.55,
      crownHeight: 20,
      foliage: drawGrass({
        shoot: createBlade({ width: 5.5 }),
        count: 7,
        length: 54,
        spread: 32,
        droop: 8,
        baseWidth: 5,
      }),
    }),
  },
  "spring-onion": {
    tint: "peach",
    container: SOIL_SECTION,
    plant: drawRootCrop({
      root: ROOTS.springOnion,
      rootScale: 1.1,
      crownHeight: 20,
      count: 3,
      foliage: drawGrass({
        shoot: createBlade({ width: 4.4, baseRatio: 0.8 }),
        count: 5,
        length: 52,
        spread: 15,
        droop: 0,
        baseWidth: 3,
        palette: PALETTES.fresh,
      }),
    }),
  },
  garlic: {
    tint: "sage",
    container: SOIL_SECTION,
    plant: drawRootCrop({
      root: ROOTS.garlic,
      rootScale: 1.25,
      crownHeight: 6,
      count: 2,
      foliage: drawGrass({
        shoot: createBlade({ width: 4.6 }),
        count: 5,
        length: 62,
        spread: 22,
        droop: 10,
        baseWidth: 2,
        palette: PALETTES.blue,
      }),
    }),
  },
  leek: {
    tint: "sand",
    container: SOIL_SECTION,
    plant: drawRootCrop({
      root: ROOTS.leek,
      rootScale: 1.25,
      crownHeight: 19,
      foliage: drawGrass({
        shoot: createBlade({ width: 10 }),
        count: 7,
        length: 54,
        spread: 44,
        droop: 14,
        sideRatio: 1,
        frontRatio: 0.95,
        baseWidth: 7,
        palette: PALETTES.blue,
      }),
    }),
  },
};
