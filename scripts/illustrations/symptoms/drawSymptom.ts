import type { PlantPart, Symptom } from "@gharsa/domain";

import { COLORS } from "../drawing/colors";
import { scatterPoints } from "../drawing/geometry";
import {
  clipPart,
  drawDots,
  drawEdgedShape,
  drawEllipse,
  drawLine,
  stackParts,
  type Svg,
} from "../drawing/svg";

import {
  DISTORTED_PARTS,
  drawFallingPart,
  WEAK_PARTS,
  WILTED_PARTS,
} from "./deformations";
import {
  addMarks,
  addSurfacePattern,
  addWeb,
  cutHoles,
  DARK_BROWN,
  MARKS,
} from "./markings";
import {
  drawFlower,
  drawLeaf,
  drawWholePlant,
  LEAF_OUTLINE,
  LEAF_VEINS,
  PART_DRAWINGS,
  type PartDrawing,
  PETAL_OUTLINE,
  ROOT_LINES,
} from "./plantParts";

const LEAF_YELLOW = "#EBCB4B";
const SCORCH_BROWN = "#A5713D";
const TRAIL =
  "M-20 22C-34 0 -8 -4 -10 12S16 34 18 14S-2 0 -12 -12S4 -36 8 -22S22 -14 18 -8";
const CRACKS =
  "M1 -12L-4 0L4 10L-3 22L2 36M-24 -6L-28 6L-21 14L-24 26M24 -6L28 6L22 14L25 24";

const SCORCHED_PETAL = stackParts(
  drawEdgedShape(PETAL_OUTLINE, SCORCH_BROWN),
  clipPart(drawEllipse({ y: -14, rx: 13, ry: 18 }, COLORS.pink), PETAL_OUTLINE)
);

function drawRot(drawing: PartDrawing, part: PlantPart): Svg {
  return part === "roots"
    ? addSurfacePattern(drawing, drawLine(ROOT_LINES, "#24160F", 6))
    : addSurfacePattern(
        drawing,
        drawEllipse({ x: 4, y: 36, rx: 34, ry: 32 }, SCORCH_BROWN),
        drawEllipse({ x: 4, y: 38, rx: 27, ry: 26 }, DARK_BROWN),
        drawLine("M-7 24Q0 18 8 20", COLORS.paleBark, 2)
      );
}

const SYMPTOM_RENDERERS: Record<
  Symptom,
  (drawing: PartDrawing, part: PlantPart) => Svg | undefined
> = {
  yellowing: (_drawing, part) =>
    part === "leaves" ? drawLeaf(LEAF_YELLOW) : drawWholePlant(LEAF_YELLOW),
  yellowBetweenVeins: () =>
    stackParts(drawLeaf(LEAF_YELLOW), drawLine(LEAF_VEINS, COLORS.stem, 4.5)),
  brownEdges: (drawing, part) =>
    part === "flowers"
      ? drawFlower(SCORCHED_PETAL)
      : addSurfacePattern(
          drawing,
          drawLine(LEAF_OUTLINE, LEAF_YELLOW, 19),
          drawLine(LEAF_OUTLINE, SCORCH_BROWN, 13),
          drawEllipse({ y: -46, rx: 22 }, SCORCH_BROWN)
        ),
  darkSpots: (drawing) => addMarks(drawing, MARKS.darkSpot),
  palePatches: (drawing) => addMarks(drawing, MARKS.palePatch),
  speckling: (drawing) =>
    addSurfacePattern(
      drawing,
      drawDots(scatterPoints(110, { y: -4, rx: 36, ry: 44 }), COLORS.cream, 1.3)
    ),
  wilting: (_drawing, part) => WILTED_PARTS[part],
  distortion: (_drawing, part) => DISTORTED_PARTS[part],
  dropping: ({ svg }) => drawFallingPart(svg),
  holes: (drawing, part) =>
    part === "leaves" || part === "flowers"
      ? cutHoles(drawing)
      : addMarks(drawing, MARKS.borehole),
  trails: (drawing) =>
    addSurfacePattern(drawing, drawLine(TRAIL, COLORS.cream, 3.4)),
  whitePowder: (drawing) => addMarks(drawing, MARKS.powder),
  fuzz: (drawing) => addMarks(drawing, MARKS.fuzz),
  insects: (drawing) => addMarks(drawing, MARKS.insect),
  webbing: addWeb,
  stickiness: (drawing) => addMarks(drawing, MARKS.droplet),
  bumps: (drawing) => addMarks(drawing, MARKS.bump),
  rot: drawRot,
  cracks: (drawing) =>
    addSurfacePattern(
      drawing,
      drawLine(CRACKS, COLORS.cream, 6),
      drawLine(CRACKS, DARK_BROWN, 2.4)
    ),
  weakGrowth: (_drawing, part) => WEAK_PARTS[part],
};

export function drawSymptom(part: PlantPart, symptom: Symptom): Svg {
  const svg = SYMPTOM_RENDERERS[symptom](PART_DRAWINGS[part], part);
  if (!svg) {
    throw new Error(`No drawing of symptom "${symptom}" on part "${part}".`);
  }
  return svg;
}
