import * as z from "@gharsa/libraries/zod";

export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 25_000_000;
export const MAX_UPLOADS_PER_DAY = 200;

/** A path relative to the functions origin, with a random 128-bit id. */
export const mediaUrlSchema = z.string().regex(/^\/serveMedia\/[0-9a-f]{32}$/);

export function getThumbnailUrl(mediaUrl: string): string {
  return `${mediaUrl}/thumbnail`;
}
