import type { CapturedPhoto, PhotoCaptureService } from "@/services/types";

import { BackendError } from "../errors/BackendError";

/** Sequential, so that only one full-size bitmap is in memory at a time. */
export async function compressPhotos(
  photoCapture: PhotoCaptureService,
  sourceUris: string[]
): Promise<CapturedPhoto[]> {
  const photos: CapturedPhoto[] = [];
  try {
    for (const sourceUri of sourceUris) {
      photos.push(await photoCapture.compressPhoto(sourceUri));
    }
  } catch (cause) {
    throw new BackendError({ code: "mediaNotAnImage" }, { cause });
  }
  return photos;
}
