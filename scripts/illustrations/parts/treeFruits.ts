import { type Color, COLORS, darkenColor } from "../drawing/colors";
import { type Ellipse, scatterPoints } from "../drawing/geometry";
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

import { drawFruit, drawStalk } from "./fruitBody";
import { repeatRadially } from "./petals";

function drawCitrus(body: Ellipse & { ry: number }, color: Color): Svg {
  return drawFruit({
    outline: traceEllipse(body),
    color,
    markings: drawDots(
      scatterPoints(6, { x: 2.5, y: 2, rx: 3 }),
      darkenColor(color, 0.25),
      0.35
    ),
    highlight: [-body.rx * 0.45, -body.ry * 0.35],
    cap: drawEllipse({ y: 0.6 - body.ry, rx: 1.9, ry: 1 }, COLORS.darkStem),
  });
}

function drawBerry(body: Ellipse, color: Color): Svg {
  return drawFruit({
    outline: traceEllipse(body),
    color,
    highlight: [-body.rx * 0.4, -2],
    cap: drawStalk(0.5 - (body.ry ?? body.rx)),
  });
}

function drawStoneFruit(color: Color, cheekColor: Color): Svg {
  return drawFruit({
    outline: "M0 -7C9 -11 13 5 0 9C-13 5 -9 -11 0 -7Z",
    color,
    markings: stackParts(
      drawEllipse({ x: 6, y: -1, rx: 7, ry: 9 }, cheekColor, 0.75),
      drawLine("M0 -7Q-4 0 0 8.5", darkenColor(cheekColor, 0.15), 0.7)
    ),
    cap: drawStalk(-7),
  });
}

const BANANA = drawFruit({
  outline: "M0 0C11 3 14 16 6 24C7 15 5 7 -1 2Z",
  color: "#FAD63F",
  cap: drawEllipse({ x: 6.2, y: 23.6, rx: 0.9 }, COLORS.seed),
});

/** Tree fruits, centred on the origin, about 9 units in radius. */
export const TREE_FRUITS = {
  orange: drawCitrus({ rx: 8.6, ry: 8.6 }, "#F7941F"),
  mandarin: drawCitrus({ rx: 7.6, ry: 6 }, "#F4761F"),
  kumquat: drawCitrus({ rx: 4.6, ry: 6.6 }, "#F9A826"),
  limes: [
    drawCitrus({ rx: 7, ry: 7.8 }, "#A9D843"),
    drawCitrus({ rx: 7, ry: 7.8 }, "#B9DF52"),
    stackParts(
      drawEllipse({ rx: 8.6 }, "#8CC63F"),
      drawEllipse({ rx: 7.4 }, "#F1F8D0"),
      repeatRadially(drawShape("M0 -1L-2.1 -6Q0 -7.2 2.1 -6Z", "#B9DF52"), 8)
    ),
  ],
  lemon: drawFruit({
    outline:
      "M0 -10.5Q1.5 -10.5 2.2 -8.8C9 -6 9 5 2.4 8.6Q1.4 11 0 11Q-1.4 11 -2.4 8.6C-9 5 -9 -6 -2.2 -8.8Q-1.5 -10.5 0 -10.5Z",
    color: "#F9D83F",
    highlight: [-3.2, -2.5],
  }),
  olives: repeatPart(
    [
      drawBerry({ rx: 4.8, ry: 6.8 }, "#B9C24E"),
      drawBerry({ rx: 4.8, ry: 6.8 }, "#4F3358"),
    ],
    [
      { x: -4.5, angle: 20 },
      { x: 4.5, y: 2, angle: -18 },
    ]
  ),
  jujubes: ["#E9B53F", "#C9612F", "#E08E35"].map((color) =>
    drawBerry({ rx: 6.5 }, color)
  ),
  loquat: drawFruit({
    outline: "M0 -8C5 -8 11 7 0 8C-11 7 -5 -8 0 -8Z",
    color: "#F9B233",
    highlight: [-2.6, 0],
    cap: drawEllipse({ y: 6.6, rx: 1.6, ry: 1 }, COLORS.seed),
  }),
  fig: drawFruit({
    outline:
      "M-1.4 -10H1.4C2 -4 8.5 -3 8.5 3C8.5 11 -8.5 11 -8.5 3C-8.5 -3 -2 -4 -1.4 -10Z",
    color: "#834A8C",
    markings: drawLine("M0 -6V8M-1 -5Q-7 2 -4 7M1 -5Q7 2 4 7", "#AC77B0", 0.6),
    cap: drawLine("M0 -8.5V-11", "#9DC466", 2.8),
  }),
  pomegranate: drawFruit({
    outline:
      "M-2.6 6.6A9.2 8.5 0 1 1 2.6 6.6L5 12L1.7 10.4L0 13L-1.7 10.4L-5 12Z",
    color: "#DE3A44",
    markings: drawShape("M-6 7H6V14H-6Z", "#F2785A"),
    highlight: [-4.2, -3],
  }),
  mango: drawFruit({
    outline: "M0 -10C10 -11 11 5 1 10.5C-3 13 -7 11 -6 7C-5 3 -11 -8 0 -10Z",
    color: "#F9BC32",
    markings: drawEllipse({ x: 4, y: -8, rx: 9 }, "#EC5B3B", 0.8),
    highlight: [-3, -4],
    cap: drawStalk(-10),
  }),
  guavas: [
    drawBerry({ rx: 7.4, ry: 8.4 }, "#D3E070"),
    stackParts(
      drawEllipse({ rx: 8.8 }, "#C2D95E"),
      drawEllipse({ rx: 7.6 }, COLORS.cream),
      drawEllipse({ rx: 6.6 }, "#F47C82"),
      repeatRadially(
        drawEllipse({ y: -3.4, rx: 0.6, ry: 0.9 }, COLORS.cream),
        9
      )
    ),
  ],
  apricot: drawStoneFruit("#FAB23C", "#F6932F"),
  peach: drawStoneFruit("#FCBE86", "#F0655A"),
  plum: placePart(drawStoneFruit("#8561BA", "#5E3E96"), { scaleX: 0.85 }),
  almond: drawFruit({
    outline: "M0 -9C8 -7 7 4 0 10C-7 4 -8 -7 0 -9Z",
    color: "#D6A066",
    markings: drawLine(
      "M0 -6V6M-2.8 -4Q-3.5 0 -2 3M2.8 -4Q3.5 0 2 3",
      "#A56F3C",
      0.6
    ),
  }),
  apple: drawFruit({
    outline: "M0 -6C10 -12 12 4 4 8.4Q2 9 0 8Q-2 9 -4 8.4C-12 4 -10 -12 0 -6Z",
    color: "#E4423A",
    highlight: [-4.4, -2],
    cap: stackParts(
      drawStalk(-5.5),
      drawShape("M1 -8Q3 -13 8 -11Q6 -7 1 -8Z", COLORS.paleStem)
    ),
  }),
  pear: drawFruit({
    outline:
      "M0 -10C4 -10 3.6 -4 6 -1C11 6 6 11 0 11C-6 11 -11 6 -6 -1C-3.6 -4 -4 -10 0 -10Z",
    color: "#DEDB55",
    markings: drawEllipse({ x: 6, y: 5, rx: 5 }, COLORS.orange, 0.4),
    highlight: [-4, 3],
    cap: drawStalk(-9.5),
  }),
  avocados: [
    drawDots(scatterPoints(24, { y: 1, rx: 7, ry: 10 }), "#66803C", 0.5),
    stackParts(
      drawShape(
        "M0 -8.6C4 -8.6 4 -4 6 1C9 12 -9 12 -6 1C-4 -4 -4 -8.6 0 -8.6Z",
        "#E3EC9A"
      ),
      drawSolid(traceEllipse({ y: 3, rx: 3.7, ry: 4.1 }), "#A5673A")
    ),
  ].map((markings) =>
    drawFruit({
      outline:
        "M0 -10C5 -10 5 -5 7.4 0.5C11 14 -11 14 -7.4 0.5C-5 -5 -5 -10 0 -10Z",
      color: "#38562B",
      markings,
      cap: drawStalk(-10),
    })
  ),
  papayas: repeatPart(
    ["#8FBE4C", "#B9CB4A", "#F7A233", "#F9B93A", "#F58F2C"].map((color) =>
      drawFruit({
        outline: "M0 0C4 0 11 18 0 20C-11 18 -4 0 0 0Z",
        color,
        highlight: [-2.4, 11],
      })
    ),
    [
      { x: -2, y: 2, angle: 42, scale: 0.8 },
      { x: 2, y: 2, angle: -42, scale: 0.8 },
      { x: -3, y: 9, angle: 24 },
      { x: 3, y: 9, angle: -24 },
      { y: 5, scale: 0.95 },
    ]
  ),
  dates: mirrorPart(
    stackParts(
      drawLine("M1 0Q12 -2 15 10", COLORS.gold, 1.6),
      repeatPart(
        ["#D9822B", "#A9482A", "#EBA232"].map((color) =>
          drawEdgedShape(traceEllipse({ rx: 2.1, ry: 3.1 }), color)
        ),
        scatterPoints(19, { x: 15.5, y: 16, rx: 6, ry: 8.5 }).map(([x, y]) => ({
          x,
          y,
        }))
      )
    )
  ),
  bananas: stackParts(
    drawLine("M0 4Q18 -8 20 8V30", "#7DA84A", 2.4),
    drawSolid("M20 28C26 30 24 37 20 41C16 37 14 30 20 28Z", "#96345F"),
    placePart(
      mirrorPart(
        repeatPart(BANANA, [
          { angle: -22 },
          { angle: 0 },
          { angle: 14, scaleX: 0.8 },
        ])
      ),
      { x: 20, y: 4 }
    )
  ),
} satisfies Record<string, Svg | Svg[]>;
