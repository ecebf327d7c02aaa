import type { MediaStore } from "@/services/types";

/** `url` is a path in media storage, or an absolute URL. */
export function resolveCatalogPhotoUri(
  media: MediaStore,
  url: string,
  variant: "full" | "thumbnail"
): string {
  return url.startsWith("/") ? media.resolveUri(url, variant) : url;
}
