import { type Color, darkenColor, lightenColor } from "../drawing/colors";
import { createRange, scatterPoints } from "../drawing/geometry";
import { type PathData, tracePolyline } from "../drawing/paths";
import {
  clipPart,
  drawDots,
  drawLine,
  drawShape,
  placePart,
  stackParts,
  type Svg,
} from "../drawing/svg";

/** The origin of `svg` is the centre of the soil surface. */
export type Container = { svg: Svg; height: number; shadowRadius: number };

const POT_COLORS = {
  terracotta: "#D9805A",
  teal: "#4F93A3",
  ochre: "#E5B35E",
  cream: "#FBF4E6",
  blue: "#5B7FBD",
  rose: "#DE8F8F",
  wood: "#C4935C",
} satisfies Record<string, Color>;

function drawPotBody(outline: PathData, color: Color, decoration: Svg): Svg {
  const litSide = placePart(drawShape(outline, color), {
    x: -4.5,
    scaleX: 0.82,
  });
  const leftSide = drawShape("M-50 -1H0V40H-50Z", color);
  return stackParts(
    drawShape(outline, darkenColor(color, 0.09)),
    clipPart(stackParts(leftSide, litSide, decoration), outline)
  );
}

function createRimmedPot(
  color: Color,
  radius: number,
  height: number
): Container {
  const foot = radius - 4;
  const body = `M${-radius} 5H${radius}L${foot} ${height - 4}q-1 4 -5 4H${5 - foot}q-4 0 -5 -4Z`;
  const rim = `M${-radius} 0H${radius}q3 0 3 3v2.5q0 3 -3 3H${-radius}q-3 0 -3 -3V3q0 -3 3 -3Z`;
  const rimShadow = drawLine("M-50 9H50", darkenColor(color, 0.17), 3.4);
  return {
    svg: stackParts(drawPotBody(body, color, rimShadow), drawShape(rim, color)),
    height,
    shadowRadius: radius + 6,
  };
}

const ZIGZAG = tracePolyline(
  createRange(13, -24, 24).map((x, index) => [x, index % 2 ? 10 : 15])
);

const POT_STYLES = {
  classic: (color) => createRimmedPot(color, 18, 29),
  trough: (color) => createRimmedPot(color, 31, 24),
  cylinder: (color) => ({
    svg: drawPotBody(
      "M-17 0H17Q19 0 19 2V20Q19 28 11 28H-11Q-19 28 -19 20V2Q-19 0 -17 0Z",
      color,
      drawLine(
        "M-12 6V22M-6 6V22M0 6V22M6 6V22M12 6V22",
        darkenColor(color, 0.16),
        1.3
      )
    ),
    height: 28,
    shadowRadius: 24,
  }),
  jar: (color) => ({
    svg: stackParts(
      drawPotBody(
        "M-16 2H16C25 10 22 23 11 28H-11C-22 23 -25 10 -16 2Z",
        color,
        drawLine(ZIGZAG, lightenColor(color, 0.7), 1.5)
      ),
      drawLine("M-16.5 2H16.5", darkenColor(color, 0.14), 4.4)
    ),
    height: 28,
    shadowRadius: 22,
  }),
  bowl: (color) => ({
    svg: stackParts(
      drawPotBody(
        "M-28 2H28C28 14 22 22 13 23H-13C-22 22 -28 14 -28 2Z",
        color,
        drawDots(
          createRange(7, -19, 19).map((x) => [x, 11]),
          darkenColor(color, 0.22),
          1.2
        )
      ),
      drawLine("M-27.5 2H27.5", darkenColor(color, 0.14), 4.4)
    ),
    height: 23,
    shadowRadius: 26,
  }),
  tub: (color) => ({
    svg: drawPotBody(
      "M-20 0H20Q22 0 22 2Q22 16 18 25Q17 27 15 27H-15Q-17 27 -18 25Q-22 16 -22 2Q-22 0 -20 0Z",
      color,
      stackParts(
        drawLine(
          "M-13 0L-11 27M-4.5 0L-4 27M4.5 0L4 27M13 0L11 27",
          darkenColor(color, 0.2),
          0.8
        ),
        drawLine("M-24 7H24M-24 20H24", darkenColor(color, 0.4), 2.6)
      )
    ),
    height: 27,
    shadowRadius: 25,
  }),
} satisfies Record<string, (color: Color) => Container>;

export function createPot(
  style: keyof typeof POT_STYLES,
  color: keyof typeof POT_COLORS
): Container {
  return POT_STYLES[style](POT_COLORS[color]);
}

function drawSoil(outline: PathData): Svg {
  const subsoil = drawShape("M-50 27Q-22 21 0 27T50 25V50H-50Z", "#6C4730");
  const grit = drawDots(
    scatterPoints(26, { y: 20, rx: 48, ry: 20 }),
    "#A2774F",
    0.9
  );
  return stackParts(
    drawShape(outline, "#80573A"),
    clipPart(stackParts(subsoil, grit), outline)
  );
}

/** A cross-section of a bed, for crops that grow underground. */
export const SOIL_SECTION: Container = {
  svg: drawSoil(
    "M-42 8Q-42 2 -35 1Q0 -3 35 1Q42 2 42 8V27Q42 37 32 37H-32Q-42 37 -42 27Z"
  ),
  height: 37,
  shadowRadius: 44,
};

export const SOIL_MOUND: Container = {
  svg: drawSoil("M-42 11Q-30 -2 0 -2T42 11Q43 14 39 14H-39Q-43 14 -42 11Z"),
  height: 14,
  shadowRadius: 47,
};
