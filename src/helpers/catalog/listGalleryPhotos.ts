import type { Services } from "@/services/types";
import type { CatalogPhoto } from "@gharsa/domain";

import type { StoredPhoto } from "../database/types";
import { resolvePhotoUri } from "../photos/resolvePhotoUri";

import { resolveCatalogPhotoUri } from "./resolveCatalogPhotoUri";

export interface GalleryPhoto {
  uri: string;
  /** The author and the licence. Null for the gardener's own photo. */
  credit: string | null;
}

/** `ownPhoto` first, then each of `catalogPhotos` that has a `url`. */
export function listGalleryPhotos(
  services: Pick<Services, "media" | "photoFiles">,
  catalogPhotos: CatalogPhoto[],
  ownPhoto?: StoredPhoto | null
): GalleryPhoto[] {
  const photos: GalleryPhoto[] = ownPhoto
    ? [{ uri: resolvePhotoUri(services, ownPhoto, "full"), credit: null }]
    : [];

  for (const { url, author, license } of catalogPhotos) {
    if (!url) continue;
    photos.push({
      uri: resolveCatalogPhotoUri(services.media, url, "full"),
      credit: `${author} · ${license}`,
    });
  }
  return photos;
}
