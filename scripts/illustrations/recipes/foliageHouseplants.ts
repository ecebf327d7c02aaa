import { COLORS, PALETTES } from "../drawing/colors";
import { placePart } from "../drawing/svg";
import { drawBroadleaf } from "../forms/broadleaf";
import { drawFern } from "../forms/fern";
import { drawGrass } from "../forms/grass";
import { drawHerbBush } from "../forms/herbBush";
import { drawMound } from "../forms/mound";
import { drawOrchid } from "../forms/orchid";
import { drawRosette } from "../forms/rosette";
import { drawRunners } from "../forms/runners";
import { drawSwordRosette } from "../forms/swordRosette";
import { drawTrailer } from "../forms/trailer";
import { createBlade } from "../parts/blades";
import { createPot } from "../parts/containers";
import { drawTrio, FLOWERS } from "../parts/flowers";
import { drawFan } from "../parts/foliage";
import { IRREGULAR_FLOWERS } from "../parts/irregularFlowers";
import { createLeaf } from "../parts/leaves";
import { VARIEGATED_LEAVES } from "../parts/variegatedLeaves";

import type { Recipes } from "./recipe";

export const FOLIAGE_HOUSEPLANT_RECIPES: Recipes = {
  "snake-plant": {
    tint: "sage",
    container: createPot("classic", "ochre"),
    plant: drawSwordRosette({
      width: 13,
      count: 7,
      spread: 19,
      palette: PALETTES.deep,
      marginColor: "#DDD36A",
      texture: "banded",
    }),
  },
  "spider-plant": {
    tint: "peach",
    container: createPot("classic", "teal"),
    plant: drawRunners({
      pendant: placePart(
        drawFan({
          shoot: createBlade({ width: 3, stripeColor: COLORS.cream }),
          count: 7,
          length: 13,
          spread: 100,
        }),
        { angle: 180 }
      ),
      foliage: drawGrass({
        shoot: createBlade({ width: 7, stripeColor: "#F1F4D2" }),
        count: 15,
        length: 76,
        spread: 46,
        droop: 22,
      }),
    }),
  },
  "boston-fern": {
    tint: "sand",
    container: createPot("jar", "terracotta"),
    plant: drawFern({
      leaf: createLeaf("elliptic", { veinWidth: 0 }),
      leafScale: 0.3,
      nodeCount: 14,
      leafAngle: 78,
      bareRatio: 0.2,
      count: 9,
      length: 74,
      spread: 66,
      droop: 24,
      sideRatio: 0.66,
      frontRatio: 0.9,
    }),
  },
  "birds-nest-fern": {
    tint: "peach",
    container: createPot("cylinder", "blue"),
    plant: drawRosette({
      leaf: createLeaf("wavy", { veinColor: "#4E5A2E", veinWidth: 0.5 }),
      leafScale: 2,
      stalkLength: 17,
      count: 9,
      spread: 40,
      sideRatio: 0.2,
      frontRatio: 0.02,
      palette: PALETTES.lime,
    }),
  },
  croton: {
    tint: "sage",
    container: createPot("classic", "blue"),
    plant: drawRosette({
      leaf: VARIEGATED_LEAVES.croton,
      leafScale: 1.45,
      stalkLength: 40,
      spread: 46,
      frontRatio: 0.3,
      baseWidth: 3,
      palette: PALETTES.flame,
    }),
  },
  "prayer-plant": {
    tint: "green",
    container: createPot("bowl", "cream"),
    plant: drawBroadleaf({
      habit: "low",
      leaf: VARIEGATED_LEAVES.maranta,
      leafScale: 1.3,
      palette: PALETTES.deep,
    }),
  },
  "peacock-plant": {
    tint: "lilac",
    container: createPot("cylinder", "ochre"),
    plant: drawBroadleaf({
      habit: "full",
      leaf: VARIEGATED_LEAVES.calathea,
      leafScale: 1.15,
      stalkColor: "#93496E",
    }),
  },
  "baby-rubber-plant": {
    tint: "yellow",
    container: createPot("jar", "teal"),
    plant: drawHerbBush({
      habit: "dome",
      leaf: VARIEGATED_LEAVES.peperomia,
      leafScale: 0.8,
      nodeCount: 3,
      bareRatio: 0.3,
      tipRatio: 0.85,
      leafAngle: 68,
      palette: PALETTES.deep,
      stemColor: "#A5645A",
      stemWidth: 2.6,
    }),
  },
  "chinese-money-plant": {
    tint: "peach",
    container: createPot("cylinder", "blue"),
    plant: drawBroadleaf({
      habit: "full",
      leaf: VARIEGATED_LEAVES.pilea,
      leafScale: 0.98,
      stalkColor: "#8DC070",
    }),
  },
  "inch-plant": {
    tint: "green",
    container: createPot("classic", "ochre"),
    plant: drawTrailer({
      leaf: VARIEGATED_LEAVES.tradescantia,
      leafScale: 1.15,
      palette: PALETTES.purple,
    }),
  },
  "english-ivy": {
    tint: "lilac",
    container: createPot("jar", "terracotta"),
    plant: drawTrailer({
      leaf: VARIEGATED_LEAVES.ivy,
      leafScale: 0.92,
      palette: PALETTES.deep,
    }),
  },
  "moth-orchid": {
    tint: "lilac",
    container: createPot("cylinder", "rose"),
    plant: drawOrchid({
      leaf: createLeaf("oblong", { veinWidth: 0 }),
      flower: IRREGULAR_FLOWERS.orchid,
    }),
  },
  "african-violet": {
    tint: "yellow",
    container: createPot("classic", "rose"),
    plant: drawMound({
      leaf: createLeaf("spade"),
      leafScale: 1,
      leafCount: 22,
      palette: PALETTES.deep,
      ornament: drawTrio(FLOWERS.africanViolet),
      ornamentCount: 3,
      ornamentScale: 1.05,
    }),
  },
  coleus: {
    tint: "sand",
    container: createPot("classic", "teal"),
    plant: drawHerbBush({
      habit: "dome",
      leaf: VARIEGATED_LEAVES.coleus,
      leafScale: 1,
      nodeCount: 2,
      leafAngle: 64,
      tipRatio: 0.82,
      palette: PALETTES.wine,
    }),
  },
  "cast-iron-plant": {
    tint: "yellow",
    container: createPot("jar", "blue"),
    plant: drawBroadleaf({
      habit: "upright",
      leaf: createLeaf("elliptic", { veinWidth: 0.4 }),
      leafScale: 1.5,
      palette: PALETTES.deep,
    }),
  },
};
