import { COLORS, PALETTES } from "../drawing/colors";
import { scatterPoints } from "../drawing/geometry";
import { traceEllipse } from "../drawing/paths";
import {
  drawDots,
  drawEdgedShape,
  drawEllipse,
  drawLine,
  drawShape,
  drawSolid,
  mirrorPart,
  placePart,
  repeatPart,
  stackParts,
  type Svg,
} from "../drawing/svg";

import { drawFruit } from "./fruitBody";
import { createLeaf } from "./leaves";

const GLOBE_ROOT =
  "M0 -2C16 -2 18 17 5 24Q1.5 26 0 35Q-1.5 26 -5 24C-18 17 -16 -2 0 -2Z";

function drawRootHairs(y: number): Svg {
  return placePart(
    drawLine(
      "M0 0V6M-1.5 0Q-2 3 -4.5 5M1.5 0Q2 3 4.5 5M-2 -0.5L-6 2M2 -0.5L6 2",
      "#EBD9B4",
      0.8
    ),
    { y }
  );
}

const LEMONGRASS_STALK = drawSolid(
  "M-2.5 0H2.5L3 14C6 24 4 30 0 30S-6 24 -3 14Z",
  "#E6EDB0",
  stackParts(
    drawShape("M-4 0H4V6L-4 13Z", "#B9DB8C"),
    drawLine("M3 14Q0 22 -2 30", "#C9959A", 0.9)
  )
);

/** Storage organs, with the crown at the origin. */
export const ROOTS = {
  carrot: drawFruit({
    outline:
      "M0 -1C6 -1 8.5 1 8 6C7 18 3 32 0 39C-3 32 -7 18 -8 6C-8.5 1 -6 -1 0 -1Z",
    color: "#F78E2A",
    markings: drawLine("M-8 8H-2M2 14H8M-6 20H-1M1 26H5", "#D2661A", 0.9),
  }),
  radish: drawFruit({
    outline: "M0 -1C13 -1 14 15 3 20Q1 22 0 31Q-1 22 -3 20C-14 15 -13 -1 0 -1Z",
    color: "#EA3F5C",
    markings: drawEllipse({ y: 26, rx: 13, ry: 10.5 }, COLORS.white),
    highlight: [-5, 6],
  }),
  beetroot: drawFruit({
    outline: GLOBE_ROOT,
    color: "#A82862",
    markings: drawLine(
      "M-12 12Q-7 15 -2 15M4 7Q8 7 12 5M1 20Q5 20 8 18",
      "#CE5C8C",
      0.7
    ),
    highlight: [-7, 6],
  }),
  turnip: drawFruit({
    outline: GLOBE_ROOT,
    color: "#FCF5E4",
    markings: drawShape("M-16 -4H16V9Q8 13 0 10T-16 11Z", "#A85BB0"),
    highlight: [-7, 5],
  }),
  kohlrabi: stackParts(
    drawLine("M0 14V24", "#B87DC4", 4),
    drawFruit({
      outline: traceEllipse({ y: 7, rx: 14, ry: 12 }),
      color: "#A565B5",
      highlight: [-9, 8],
    }),
    drawShape(
      "M-8 6Q-6 0 -10 -10H-8.4Q-4 -1 -2 5Q-5 8 -8 6ZM2 11Q6 2 5.4 -11H7Q9 2 8.4 10Q5 13 2 11Z",
      "#B87DC4"
    ),
    mirrorPart(
      stackParts(
        drawLine("M12 7Q20 3 21 -7", "#B87DC4", 1.8),
        placePart(createLeaf("ruffled")(PALETTES.blue[2]), {
          x: 21,
          y: -6,
          angle: 32,
          scale: 0.55,
        })
      )
    )
  ),
  onion: stackParts(
    drawRootHairs(24),
    drawFruit({
      outline:
        "M-2.6 -2H2.6C3 4 14 5 14 14C14 28 -14 28 -14 14C-14 5 -3 4 -2.6 -2Z",
      color: "#E5A04A",
      markings: mirrorPart(
        drawLine("M1 0C2 7 14 12 5 24M0.3 2Q4 14 1.5 24", "#BF7428", 0.55)
      ),
      highlight: [-9, 13],
    })
  ),
  garlic: stackParts(
    drawRootHairs(23),
    mirrorPart(
      drawEdgedShape("M0 -2H2C2 7 14 7 14 16C14 22 6 24 0 23Z", "#EFE2DC")
    ),
    mirrorPart(drawEdgedShape("M0 -2H1C1 8 9 10 9 17Q8 24 0 23Z", "#FAF2E8")),
    drawEdgedShape("M0 4C6 14 5 23.5 0 23.5S-6 14 0 4Z", COLORS.white),
    mirrorPart(drawLine("M10 12Q13 17 9.5 20.5", "#C9A0C6", 0.7))
  ),
  springOnion: stackParts(
    drawRootHairs(40),
    drawSolid(
      "M-3 0H3V24C8 34 5 41 0 41S-8 34 -3 24Z",
      COLORS.white,
      stackParts(
        drawShape("M-4 0H4V17H-4Z", "#D3E9AE"),
        drawShape("M-4 0H4V8H-4Z", "#9DD078")
      )
    )
  ),
  leek: stackParts(
    drawRootHairs(35),
    drawSolid(
      "M-6.5 -4H6.5L6 30Q7 36 0 36T-6 30Z",
      COLORS.white,
      stackParts(
        drawShape("M-7 -4H7V12L-7 19Z", "#DCEDB4"),
        drawShape("M-7 -4H7V10L-7 2Z", "#A9D48A")
      )
    )
  ),
  lemongrass: repeatPart(
    LEMONGRASS_STALK,
    [-14, 14, -7, 7, 0].map((x) => ({ x, angle: x * 0.4 }))
  ),
  fennel: stackParts(
    drawLine("M0 6V-3M-6 9L-6 -2M6 9L6 -2", "#A9D47E", 3.4),
    drawEdgedShape(traceEllipse({ y: 14, rx: 10 }), "#DDEDBB"),
    drawEdgedShape(
      "M11 -1L14 0C12 8 18 22 2 25L-6 22C0 14 9 12 11 -1Z",
      "#E9F3CF"
    ),
    drawEdgedShape(
      "M-11 -1L-14 0C-12 8 -19 24 0 25Q5 25 8 23C2 14 -9 12 -11 -1Z",
      "#F7FAE6"
    ),
    drawLine("M-11 9Q-11 19 -4 23M-7 13Q-4 19 2 23", "#C2DB9A", 0.6)
  ),
} satisfies Record<string, Svg>;

/** Tubers and rhizomes, centred on the origin. */
export const TUBERS = {
  potato: drawFruit({
    outline: "M-11 -2C-10 -10 2 -8 7 -7C14 -4 12 7 3 8C-4 9 -12 6 -11 -2Z",
    color: "#E8C583",
    markings: drawDots(scatterPoints(5, { rx: 8, ry: 5 }), "#B0843F", 0.75),
  }),
  sweetPotato: drawFruit({
    outline: "M-15 2C-9 -9 6 -9 15 -2C9 8 -6 9 -15 2Z",
    color: "#D66A68",
    markings: drawLine("M-6 -3V0M1 1V4M6 -4V-1", "#A5434B", 0.7),
  }),
  ginger: drawFruit({
    outline:
      "M-14 3C-17 -3 -11 -5 -8 -3C-11 -12 -1 -13 -1 -5Q1 -3 3 -5C5 -13 14 -9 10 -3C17 -3 16 6 9 6C6 12 0 9 -1 7Q-9 9 -14 3Z",
    color: "#EBC98E",
    markings: drawLine(
      "M-8 -2Q-6 2 -8 6M-1 -3Q1 2 -1 6M7 -2Q9 2 7 5M-8 -6H-2M4 -6L10 -5",
      "#BD9352",
      0.7
    ),
  }),
} satisfies Record<string, Svg>;
