import type { Point, Size } from "./types";

const MAX_SCALE = 4;

/** `x` and `y` are the image centre's offset from the viewport's centre. */
export type ZoomTransform = Record<"scale" | "x" | "y", number>;

export interface ZoomLayout {
  viewport: Size;
  imageAspectRatio: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, overflow: number): number {
  "worklet";
  if (overflow <= 0) return 0;
  return Math.min(Math.max(offset, -overflow / 2), overflow / 2);
}

/** Moves the image by `delta`, until its edge meets the viewport's edge. */
export function translateImage(
  { scale, x, y }: ZoomTransform,
  delta: Point,
  { viewport, imageAspectRatio }: ZoomLayout
): ZoomTransform {
  "worklet";
  const imageWidth =
    scale * Math.min(viewport.width, viewport.height * imageAspectRatio);
  const imageHeight = imageWidth / imageAspectRatio;

  return {
    scale,
    x: clampOffset(x + delta.x, imageWidth - viewport.width),
    y: clampOffset(y + delta.y, imageHeight - viewport.height),
  };
}

/** Scales the image by `factor` about `focalPoint`, in viewport coordinates. */
export function scaleImage(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  layout: ZoomLayout
): ZoomTransform {
  "worklet";
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const relativeChange = scale / transform.scale - 1;
  const imageCenterX = layout.viewport.width / 2 + transform.x;
  const imageCenterY = layout.viewport.height / 2 + transform.y;
  const delta = {
    x: (imageCenterX - focalPoint.x) * relativeChange,
    y: (imageCenterY - focalPoint.y) * relativeChange,
  };

  return translateImage({ ...transform, scale }, delta, layout);
}
