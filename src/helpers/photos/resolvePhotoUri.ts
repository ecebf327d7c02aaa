import type { Services } from "@/services/types";

import type { StoredPhoto } from "../database/types";

export function resolvePhotoUri(
  { media, photoFiles }: Pick<Services, "media" | "photoFiles">,
  photo: StoredPhoto,
  size: "full" | "thumbnail"
): string {
  return photo.source === "local"
    ? photoFiles.resolveUri(photo.fileName)
    : media.resolveUri(photo.url, size);
}
