import type { SoilState } from "@gharsa/domain";

import type { Color } from "../drawing/colors";
import { scatterPoints } from "../drawing/geometry";
import { traceEllipse } from "../drawing/paths";
import {
  clipPart,
  drawDots,
  drawEllipse,
  drawLine,
  drawShape,
  drawSolid,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";

const WATER_BLUE = "#6DB6E0";
const SURFACE = traceEllipse({ y: -4, rx: 41, ry: 19 });
const DROP = drawShape("M0 -12Q9 0 8 4A8 8 0 0 1 -8 4Q-9 0 0 -12Z", WATER_BLUE);
const CRACKS =
  "M-42 -6L-22 -2L-10 -10L8 -4L22 -10L42 -4M-22 -2L-18 14M-10 -10L-14 -24M8 -4L4 6L14 16M22 -10L18 -24";

function drawPotOfSoil(color: Color, ...markings: Svg[]): Svg {
  return stackParts(
    drawSolid("M-44 0H44L34 42Q0 60 -34 42Z", "#C9704C"),
    drawEllipse({ y: -3, rx: 48, ry: 25 }, "#E0906B"),
    drawShape(SURFACE, color),
    clipPart(stackParts(markings), SURFACE)
  );
}

export const SOIL_DRAWINGS: Record<SoilState, Svg> = {
  dry: drawPotOfSoil("#E3C79A", drawLine(CRACKS, "#94683F", 2)),
  moist: stackParts(
    drawPotOfSoil(
      "#6C4730",
      drawDots(scatterPoints(22, { y: -4, rx: 38, ry: 17 }), "#94683F", 1.6)
    ),
    repeatPart(DROP, [{ y: -43 }])
  ),
  soggy: stackParts(
    drawEllipse({ y: 46, rx: 52, ry: 9 }, WATER_BLUE),
    drawPotOfSoil(
      "#3E2A1E",
      drawEllipse({ y: -2, rx: 34, ry: 14 }, WATER_BLUE),
      drawLine(traceEllipse({ y: -2, rx: 18, ry: 6 }), "#DDEEF7", 1.6)
    ),
    repeatPart(DROP, [{ x: -24, y: -40 }, { y: -43 }, { x: 24, y: -40 }])
  ),
};
