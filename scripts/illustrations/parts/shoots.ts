import { type Color, darkenColor, lightenColor } from "../drawing/colors";
import {
  createRange,
  type Curve,
  getCurvePose,
  getJitter,
} from "../drawing/geometry";
import { traceCurve } from "../drawing/paths";
import { drawLine, placePart, stackParts, type Svg } from "../drawing/svg";

import type { Leaf } from "./leaves";

/** Draws a stem, frond or blade along `curve`. */
export type Shoot = (curve: Curve, color: Color) => Svg;

export type SprigOptions = {
  leaf: Leaf;
  leafScale: number;
  nodeCount: number;
  /** The angle between a leaf and the stem. */
  leafAngle?: number;
  /** The fraction of the stem below the first node. */
  bareRatio?: number;
  /** The size of the top leaves relative to the lowest. */
  tipRatio?: number;
  stemColor?: Color;
  stemWidth?: number;
  /** Replaces the terminal leaf. */
  flower?: Svg;
};

/** A stem or frond with a pair of leaves at each node. */
export function createSprig({
  leaf,
  leafScale,
  nodeCount,
  leafAngle = 58,
  bareRatio = 0.36,
  tipRatio = 0.66,
  stemColor,
  stemWidth = 1.5,
  flower,
}: SprigOptions): Shoot {
  return (curve, color) => {
    const pairs = createRange(nodeCount, 1, 0)
      .reverse()
      .flatMap((progress, index) => {
        const pose = getCurvePose(
          curve,
          bareRatio + (1 - bareRatio) * progress
        );
        const scale = leafScale * (1 - (1 - tipRatio) * progress ** 2);
        const part = leaf(lightenColor(color, progress * 0.24));
        return [-1, 1].map((side) =>
          placePart(part, {
            ...pose,
            scale,
            angle: pose.angle + side * leafAngle + getJitter(index + side) * 3,
          })
        );
      });
    const terminalLeaf = placePart(leaf(lightenColor(color, 0.4)), {
      scale: leafScale * tipRatio * 0.85,
    });
    return stackParts(
      drawLine(
        traceCurve(curve),
        stemColor ?? darkenColor(color, 0.1),
        stemWidth
      ),
      pairs,
      placePart(flower ?? terminalLeaf, getCurvePose(curve, 1))
    );
  };
}

export type StalkedLeafOptions = {
  leaf: Leaf;
  leafScale: number;
  stalkColor?: Color;
  stalkWidth?: number;
};

/** A bare stalk that ends in one leaf. */
export function createStalkedLeaf({
  leaf,
  leafScale,
  stalkColor,
  stalkWidth = 1.6,
}: StalkedLeafOptions): Shoot {
  return (curve, color) => {
    const tip = getCurvePose(curve, 1);
    const fill = stalkColor ?? lightenColor(color, 0.15);
    // Reaches into the notch at the base of a heart-shaped leaf.
    const joint = drawLine("M0 0V-5", fill, 1.2);
    return stackParts(
      drawLine(traceCurve(curve), darkenColor(fill, 0.18), stalkWidth + 0.5),
      drawLine(traceCurve(curve), fill, stalkWidth),
      placePart(stackParts(joint, leaf(color)), { ...tip, scale: leafScale })
    );
  };
}
