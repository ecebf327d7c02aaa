import { type Palette, PALETTES, type Tone } from "../drawing/colors";
import { createStemCurve, type Point } from "../drawing/geometry";
import { stackParts } from "../drawing/svg";
import { createSprig, type SprigOptions } from "../parts/shoots";

import type { PlantDrawing } from "./plantDrawing";

/** Stem tips from back to front. */
const HABITS = {
  branching: [
    { tip: [-33, -40], tone: 0 },
    { tip: [34, -43], tone: 0 },
    { tip: [1, -62], tone: 2 },
  ],
  dome: [
    { tip: [0, -56], tone: 1 },
    { tip: [-21, -42], tone: 0 },
    { tip: [22, -43], tone: 0 },
    { tip: [-27, -17], tone: 1 },
    { tip: [28, -18], tone: 1 },
    { tip: [0, -32], tone: 2 },
  ],
  upright: [
    { tip: [-36, -42], tone: 0 },
    { tip: [37, -45], tone: 0 },
    { tip: [-19, -62], tone: 1 },
    { tip: [21, -64], tone: 1 },
    { tip: [1, -70], tone: 2 },
  ],
  sparse: [
    { tip: [-31, -55], tone: 0 },
    { tip: [33, -51], tone: 1 },
    { tip: [1, -68], tone: 2 },
  ],
  cushion: [
    { tip: [-43, -19], tone: 0 },
    { tip: [43, -21], tone: 0 },
    { tip: [-35, -42], tone: 1 },
    { tip: [36, -44], tone: 1 },
    { tip: [-14, -58], tone: 0 },
    { tip: [13, -60], tone: 1 },
    { tip: [-17, -30], tone: 2 },
    { tip: [18, -31], tone: 2 },
    { tip: [0, -40], tone: 3 },
  ],
} satisfies Record<string, { tip: Point; tone: Tone }[]>;

/** The stem length that carries exactly `nodeCount` nodes. */
const FULL_STEM_LENGTH = 60;

type HerbBushOptions = SprigOptions & {
  habit: keyof typeof HABITS;
  palette?: Palette;
};

/** Several leafy stems from one crown, such as basil or rosemary. */
export function drawHerbBush({
  habit,
  palette = PALETTES.green,
  ...sprig
}: HerbBushOptions): PlantDrawing {
  const stems = HABITS[habit].map(({ tip, tone }) => {
    const nodeCount = Math.round(
      (sprig.nodeCount * Math.hypot(...tip)) / FULL_STEM_LENGTH
    );
    return createSprig({ ...sprig, nodeCount })(
      createStemCurve(tip),
      palette[tone]
    );
  });
  return { back: stackParts(stems) };
}
