import { MAX_PHOTO_SIDE_PIXELS } from "@gharsa/domain";

import type { Size } from "./types";

/**
 * The longer side at its limit, or null if the image already fits. A resize
 * upscales a smaller image, and distorts one when it is given both sides.
 */
export function getResizeTarget({ width, height }: Size): Partial<Size> | null {
  if (Math.max(width, height) <= MAX_PHOTO_SIDE_PIXELS) return null;

  return width > height
    ? { width: MAX_PHOTO_SIDE_PIXELS }
    : { height: MAX_PHOTO_SIDE_PIXELS };
}
