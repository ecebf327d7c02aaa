import { PALETTES } from "../drawing/colors";
import { scalePart } from "../drawing/svg";
import { drawClimber } from "../forms/climber";
import { drawHerbBush } from "../forms/herbBush";
import { drawShrub } from "../forms/shrub";
import { drawThickBranches } from "../forms/thickBranches";
import { drawTree } from "../forms/tree";
import { createPot } from "../parts/containers";
import { drawTrio, FLOWERS } from "../parts/flowers";
import { INFLORESCENCES } from "../parts/inflorescences";
import { IRREGULAR_FLOWERS } from "../parts/irregularFlowers";
import { createDigitateLeaf, createLeaf } from "../parts/leaves";

import type { Recipes } from "./recipe";

export const FLOWERING_SHRUB_RECIPES: Recipes = {
  "arabian-jasmine": {
    tint: "lilac",
    container: createPot("classic", "teal"),
    plant: drawShrub({
      leaf: createLeaf("ovate"),
      leafScale: 0.8,
      leafCount: 38,
      ornament: FLOWERS.sambac,
      ornamentCount: 7,
      ornamentScale: 0.88,
    }),
  },
  "common-jasmine": {
    tint: "peach",
    container: createPot("classic", "blue"),
    plant: drawClimber({
      support: "hoop",
      leaf: createLeaf("elliptic"),
      palette: PALETTES.deep,
      flower: FLOWERS.jasmine,
      flowerScale: 0.95,
    }),
  },
  "damask-rose": {
    tint: "green",
    container: createPot("jar", "teal"),
    plant: drawShrub({
      leaf: createLeaf("serrated"),
      leafScale: 0.62,
      leafCount: 60,
      ornament: FLOWERS.rose,
      ornamentCount: 4,
      ornamentScale: 1.4,
    }),
  },
  bougainvillea: {
    tint: "sand",
    container: createPot("jar", "blue"),
    plant: drawTree({
      crown: "spreading",
      trunk: "braided",
      leaf: createLeaf("ovate"),
      leafScale: 0.6,
      ornament: drawTrio(FLOWERS.bougainvillea),
      ornamentCount: 10,
      ornamentScale: 0.95,
    }),
  },
  "chinese-hibiscus": {
    tint: "yellow",
    container: createPot("classic", "teal"),
    plant: drawShrub({
      leaf: createLeaf("serrated"),
      leafScale: 0.85,
      leafCount: 34,
      palette: PALETTES.deep,
      ornament: FLOWERS.hibiscus,
      ornamentCount: 2,
      ornamentScale: 1.9,
    }),
  },
  frangipani: {
    tint: "peach",
    container: createPot("cylinder", "teal"),
    plant: drawThickBranches({
      leaf: createLeaf("oblong"),
      leafScale: 0.85,
      leafCount: 7,
      palette: PALETTES.deep,
      flower: scalePart(FLOWERS.frangipani, 1.2),
    }),
  },
  gardenia: {
    tint: "sage",
    container: createPot("cylinder", "rose"),
    plant: drawShrub({
      leaf: createLeaf("elliptic"),
      leafScale: 0.9,
      leafCount: 42,
      palette: PALETTES.deep,
      ornament: FLOWERS.gardenia,
      ornamentCount: 3,
      ornamentScale: 1.45,
    }),
  },
  oleander: {
    tint: "sand",
    container: createPot("tub", "terracotta"),
    plant: drawHerbBush({
      habit: "upright",
      leaf: createLeaf("linear"),
      leafScale: 0.95,
      nodeCount: 5,
      leafAngle: 40,
      bareRatio: 0.22,
      flower: scalePart(drawTrio(FLOWERS.oleander), 0.85),
    }),
  },
  lantana: {
    tint: "green",
    container: createPot("classic", "blue"),
    plant: drawShrub({
      leaf: createLeaf("scalloped"),
      leafScale: 0.66,
      leafCount: 54,
      ornament: INFLORESCENCES.lantana,
      ornamentCount: 7,
    }),
  },
  hydrangea: {
    tint: "green",
    container: createPot("tub", "wood"),
    plant: drawShrub({
      leaf: createLeaf("serrated"),
      leafScale: 1,
      leafCount: 28,
      ornament: INFLORESCENCES.hydrangeas,
      ornamentCount: 3,
      ornamentScale: 1.8,
    }),
  },
  "sweet-pea": {
    tint: "green",
    container: createPot("classic", "rose"),
    plant: drawClimber({
      support: "lattice",
      leaf: createDigitateLeaf(createLeaf("ovate"), { count: 2, spread: 40 }),
      leafScale: 1.15,
      palette: PALETTES.blue,
      fruit: IRREGULAR_FLOWERS.sweetPeas.slice(1),
      fruitScale: 1.2,
      flower: IRREGULAR_FLOWERS.sweetPeas,
      flowerScale: 1.2,
    }),
  },
};
