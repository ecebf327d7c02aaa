import { COLORS, PALETTES } from "../drawing/colors";
import { placePart, scalePart } from "../drawing/svg";
import { drawFlowerStems } from "../forms/flowerStems";
import { drawHerbBush } from "../forms/herbBush";
import { drawRosette } from "../forms/rosette";
import { drawTree } from "../forms/tree";
import { createPot } from "../parts/containers";
import { drawTrio } from "../parts/flowers";
import { drawBudSpike, drawPompom } from "../parts/inflorescences";
import {
  createDigitateLeaf,
  createLeaf,
  createPinnateLeaf,
} from "../parts/leaves";
import { drawUmbel } from "../parts/petals";
import { HANGING_VEGETABLES } from "../parts/vegetables";

import type { Recipes } from "./recipe";

export const LEAFY_HERB_RECIPES: Recipes = {
  basil: {
    tint: "green",
    container: createPot("classic", "terracotta"),
    plant: drawHerbBush({
      habit: "dome",
      leaf: createLeaf("ovate", { marginColor: COLORS.stem, marginWidth: 0.5 }),
      leafScale: 0.85,
      nodeCount: 3,
      leafAngle: 60,
      bareRatio: 0.34,
      tipRatio: 0.82,
      palette: PALETTES.fresh,
      stemWidth: 2,
    }),
  },
  spearmint: {
    tint: "green",
    container: createPot("classic", "cream"),
    plant: drawHerbBush({
      habit: "branching",
      leaf: createLeaf("serrated"),
      leafScale: 0.86,
      nodeCount: 3,
      leafAngle: 56,
      bareRatio: 0.22,
      tipRatio: 0.76,
      stemWidth: 2,
    }),
  },
  peppermint: {
    tint: "sage",
    container: createPot("classic", "rose"),
    plant: drawHerbBush({
      habit: "branching",
      leaf: createLeaf("serrated"),
      leafScale: 0.8,
      nodeCount: 3,
      bareRatio: 0.24,
      tipRatio: 0.8,
      palette: PALETTES.deep,
      stemColor: "#85436A",
      stemWidth: 2,
      flower: drawBudSpike("#C08AD2", 12),
    }),
  },
  "habak-mint": {
    tint: "sand",
    container: createPot("jar", "teal"),
    plant: drawHerbBush({
      habit: "sparse",
      leaf: createLeaf("serratedLance"),
      leafScale: 0.9,
      nodeCount: 4,
      leafAngle: 66,
      bareRatio: 0.28,
      palette: PALETTES.silver,
      flower: drawBudSpike("#C5A3E0", 15),
    }),
  },
  parsley: {
    tint: "yellow",
    container: createPot("classic", "teal"),
    plant: drawRosette({
      leaf: createDigitateLeaf(createLeaf("parsley"), { count: 3, spread: 78 }),
      leafScale: 0.95,
      stalkLength: 54,
      count: 9,
      spread: 42,
      sideRatio: 0.7,
      frontRatio: 0.5,
      stalkWidth: 1,
    }),
  },
  coriander: {
    tint: "peach",
    container: createPot("jar", "blue"),
    plant: drawFlowerStems({
      arrangement: "trio",
      flower: drawUmbel(COLORS.white, 5),
      flowerScale: 0.9,
      foliage: drawRosette({
        leaf: createDigitateLeaf(createLeaf("coriander"), {
          count: 3,
          spread: 82,
        }),
        leafScale: 0.85,
        stalkLength: 38,
        count: 7,
        spread: 58,
        sideRatio: 0.7,
        frontRatio: 0.35,
        palette: PALETTES.fresh,
        stalkWidth: 0.8,
      }),
    }),
  },
  oregano: {
    tint: "sand",
    container: createPot("bowl", "terracotta"),
    plant: drawHerbBush({
      habit: "cushion",
      leaf: createLeaf("ovate"),
      leafScale: 0.5,
      nodeCount: 5,
      stemColor: "#8C5A4E",
      flower: scalePart(drawPompom("#D58AC0"), 0.5),
    }),
  },
  marjoram: {
    tint: "lilac",
    container: createPot("jar", "ochre"),
    plant: drawHerbBush({
      habit: "upright",
      leaf: createLeaf("oval"),
      leafScale: 0.4,
      nodeCount: 5,
      bareRatio: 0.28,
      tipRatio: 0.8,
      palette: PALETTES.silver,
      stemColor: "#A0695A",
      flower: scalePart(drawTrio(drawPompom("#EEF0D2")), 0.5),
    }),
  },
  thyme: {
    tint: "peach",
    container: createPot("bowl", "blue"),
    plant: drawHerbBush({
      habit: "cushion",
      leaf: createLeaf("ovate"),
      leafScale: 0.28,
      nodeCount: 9,
      bareRatio: 0.2,
      stemColor: COLORS.bark,
      stemWidth: 1.1,
      flower: drawBudSpike("#CF9FDB", 3),
    }),
  },
  rosemary: {
    tint: "sage",
    container: createPot("classic", "terracotta"),
    plant: drawHerbBush({
      habit: "upright",
      leaf: createLeaf("needle"),
      leafScale: 0.48,
      nodeCount: 11,
      leafAngle: 42,
      bareRatio: 0.16,
      palette: PALETTES.blue,
      stemColor: COLORS.bark,
    }),
  },
  sage: {
    tint: "yellow",
    container: createPot("classic", "blue"),
    plant: drawHerbBush({
      habit: "branching",
      leaf: createLeaf("oblong"),
      leafScale: 0.98,
      nodeCount: 3,
      leafAngle: 46,
      bareRatio: 0.2,
      tipRatio: 0.74,
      palette: PALETTES.silver,
    }),
  },
  "lemon-balm": {
    tint: "lilac",
    container: createPot("cylinder", "ochre"),
    plant: drawHerbBush({
      habit: "dome",
      leaf: createLeaf("scalloped"),
      leafScale: 0.76,
      nodeCount: 3,
      leafAngle: 70,
      tipRatio: 0.85,
      palette: PALETTES.lime,
    }),
  },
  "lemon-verbena": {
    tint: "peach",
    container: createPot("jar", "ochre"),
    plant: drawHerbBush({
      habit: "sparse",
      leaf: createLeaf("lance"),
      leafScale: 0.9,
      nodeCount: 4,
      leafAngle: 48,
      bareRatio: 0.2,
      palette: PALETTES.fresh,
      stemColor: COLORS.bark,
      flower: drawBudSpike("#E3D0F0", 10),
    }),
  },
  fenugreek: {
    tint: "sand",
    container: createPot("classic", "terracotta"),
    plant: drawRosette({
      leaf: createDigitateLeaf(createLeaf("oblong"), { count: 3, spread: 62 }),
      leafScale: 1,
      stalkLength: 52,
      spread: 44,
      sideRatio: 0.7,
      palette: PALETTES.fresh,
      stalkWidth: 1,
    }),
  },
  "garden-cress": {
    tint: "lilac",
    container: createPot("trough", "wood"),
    plant: drawRosette({
      leaf: createDigitateLeaf(createLeaf("oval"), { count: 3, spread: 66 }),
      leafScale: 0.56,
      stalkLength: 50,
      count: 17,
      spread: 16,
      sideRatio: 0.66,
      frontRatio: 0.6,
      baseWidth: 52,
      palette: PALETTES.fresh,
      stalkColor: COLORS.paleStem,
      stalkWidth: 0.8,
    }),
  },
  "bay-laurel": {
    tint: "sand",
    container: createPot("cylinder", "terracotta"),
    plant: drawTree({
      crown: "upright",
      leaf: createLeaf("elliptic", { veinColor: COLORS.paleStem }),
      leafScale: 0.6,
      leafCount: 64,
    }),
  },
  moringa: {
    tint: "yellow",
    container: createPot("tub", "teal"),
    plant: drawTree({
      crown: "spreading",
      leaf: createPinnateLeaf(createLeaf("oval"), {
        pairCount: 3,
        leafletScale: 0.24,
      }),
      leafScale: 1.05,
      leafCount: 30,
      palette: PALETTES.deep,
      ornament: placePart(HANGING_VEGETABLES.greenBeans, { scaleX: 0.6 }),
      ornamentCount: 2,
      ornamentScale: 1.3,
    }),
  },
};
