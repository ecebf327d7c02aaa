import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { getResizeTarget } from "@/helpers/photos/getResizeTarget";

import type { CapturedPhoto } from "./types";

/** Even 1600 × 1600 pixels of noise stay well under `MAX_PHOTO_BYTES`. */
const JPEG_QUALITY = 0.8;

/** Decoding applies the EXIF orientation, and encoding copies no metadata. */
export async function compressPhoto(sourceUri: string): Promise<CapturedPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const resizeTarget = getResizeTarget(original);
  if (resizeTarget) context.resize(resizeTarget);

  const resized = await context.renderAsync();
  const { uri, width, height } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A 12-megapixel bitmap would hold 48 MB until the next garbage collection.
  for (const nativeObject of [context, original, resized]) {
    nativeObject.release();
  }
  return { uri, width, height };
}
