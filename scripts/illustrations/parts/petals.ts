import {
  type Color,
  COLORS,
  darkenColor,
  lightenColor,
} from "../drawing/colors";
import { createRange, movePoint, scatterPoints } from "../drawing/geometry";
import { type PathData, tracePolyline } from "../drawing/paths";
import {
  drawDots,
  drawEdgedShape,
  drawEllipse,
  drawLine,
  repeatPart,
  scalePart,
  stackParts,
  type Svg,
} from "../drawing/svg";

/** Each petal points up from the flower's centre, 10 units long. */
const PETALS = {
  ray: "M0 0C-2.4 -4 -2.2 -10 0 -10C2.2 -10 2.4 -4 0 0Z",
  pointed: "M0 0C-3.4 -3 -3 -7 0 -10.5C3 -7 3.4 -3 0 0Z",
  oval: "M0 0C-4.6 -4 -3.8 -10 0 -10C3.8 -10 4.6 -4 0 0Z",
  round: "M0 0C-8 -4 -6 -10 0 -10C6 -10 8 -4 0 0Z",
  notched: "M0 0C-8 -5 -5 -11.5 0 -9.3C5 -11.5 8 -5 0 0Z",
  fringed:
    "M0 0Q-4 -5 -3.4 -9L-2 -8.6L-1.2 -10L0 -9.2L1.2 -10L2 -8.6L3.4 -9Q4 -5 0 0Z",
  pinwheel: "M0 0C-4 -3 -4 -9 1 -10.5C6 -9 5 -4 0 0Z",
  spoon: "M0 0C-4 -3 -5 -8 -1.2 -9.5L0 -10.6L1.2 -9.5C5 -8 4 -3 0 0Z",
} satisfies Record<string, PathData>;

type WhorlOptions = {
  petal: keyof typeof PETALS;
  count: number;
  color: Color;
  scale?: number;
  angle?: number;
};

export function drawPetal(petal: keyof typeof PETALS, color: Color): Svg {
  return drawEdgedShape(PETALS[petal], color);
}

export function repeatRadially(part: Svg, count: number, firstAngle = 0): Svg {
  const angles = createRange(count, firstAngle, firstAngle + 360 - 360 / count);
  return repeatPart(
    part,
    angles.map((angle) => ({ angle }))
  );
}

export function drawWhorl({
  petal,
  count,
  color,
  scale = 1,
  angle,
}: WhorlOptions): Svg {
  return repeatRadially(
    scalePart(drawPetal(petal, color), scale),
    count,
    angle
  );
}

type SingleFlowerOptions = WhorlOptions & {
  centerColor?: Color;
  centerRadius?: number;
  throatColor?: Color;
};

/** One whorl of petals around a disc, seen from the front. */
export function drawSingleFlower({
  centerColor = COLORS.gold,
  centerRadius = 1.8,
  throatColor,
  ...whorl
}: SingleFlowerOptions): Svg {
  return stackParts(
    drawWhorl(whorl),
    throatColor &&
      drawWhorl({
        ...whorl,
        petal: "pointed",
        color: throatColor,
        scale: 0.55,
      }),
    drawEllipse({ rx: centerRadius }, centerColor),
    drawDots(
      scatterPoints(16, { rx: centerRadius * 0.8 }),
      lightenColor(centerColor, 0.35),
      centerRadius * 0.09
    )
  );
}

type DoubleFlowerOptions = WhorlOptions & {
  layerCount: number;
  centerColor?: Color;
};

/** Nested whorls that lighten toward the centre. */
export function drawDoubleFlower({
  layerCount,
  centerColor,
  ...whorl
}: DoubleFlowerOptions): Svg {
  const layers = createRange(layerCount, 1, 1.2 / layerCount).map(
    (scale, index) =>
      drawWhorl({
        ...whorl,
        scale,
        angle: (index * 180) / whorl.count,
        color: lightenColor(
          darkenColor(whorl.color, index === 0 ? 0.08 : 0),
          (index / layerCount) * 0.6
        ),
      })
  );
  return stackParts(
    layers,
    centerColor && drawEllipse({ rx: 2.2 }, centerColor)
  );
}

type ClusterOptions = {
  floret: Svg | Svg[];
  count: number;
  floretScale: number;
  backingColor: Color;
};

/** A ball of florets with a radius of about 10 units. */
export function drawCluster({
  floret,
  count,
  floretScale,
  backingColor,
}: ClusterOptions): Svg {
  const placements = scatterPoints(count, { rx: 8.4, ry: 7.6 }).map(
    ([x, y], index) => ({ x, y, angle: index * 25 })
  );
  return stackParts(
    drawEllipse({ rx: 8, ry: 7.2 }, backingColor),
    repeatPart(floret, placements, floretScale)
  );
}

type SpikeOptions = {
  drawFloret: (color: Color) => Svg;
  color: Color;
  length: number;
  rowCount: number;
  floretScale: number;
  width?: number;
};

/** A tapering column of florets that rises from the origin. */
export function drawSpike({
  drawFloret,
  color,
  length,
  rowCount,
  floretScale,
  width = 0,
}: SpikeOptions): Svg {
  const rows = createRange(rowCount, 1, 0).map((t) => {
    const scale = 1 - 0.55 * t ** 1.5;
    const x = (width / 2) * scale;
    const y = -length * t * (1.2 - 0.2 * t);
    return stackParts(
      repeatPart(
        drawFloret(darkenColor(color, 0.05)),
        [
          { x: -x, y, angle: -42, scale },
          { x, y, angle: 42, scale },
        ],
        floretScale
      ),
      repeatPart(
        drawFloret(lightenColor(color, 0.25)),
        [{ y: y - 1.5, scale }],
        floretScale
      )
    );
  });
  return stackParts(rows);
}

/** Rays from the origin, each ending in a tuft of tiny florets. */
export function drawUmbel(color: Color, rayCount: number): Svg {
  const tips = createRange(rayCount, -58, 58).map((angle, index) =>
    movePoint([0, 0], angle, index % 2 ? 10 : 13)
  );
  const florets = tips.flatMap(([x, y]) =>
    scatterPoints(7, { x, y, rx: 2.8, ry: 1.9 })
  );
  return stackParts(
    drawLine(
      tips.map((tip) => tracePolyline([[0, 0], tip])).join(""),
      "#6FB25E",
      0.7
    ),
    drawDots(florets, darkenColor(color, 0.25), 1.35),
    drawDots(florets, color, 1.05)
  );
}
