import type { Svg } from "../drawing/svg";

/**
 * A plant whose origin is the centre of the soil surface. It should span about
 * 50 units to each side and 80 upward; the renderer corrects the remainder.
 */
export type PlantDrawing = {
  /** Drawn behind the container. */
  back?: Svg;
  /** Drawn over the container. */
  front?: Svg;
};
