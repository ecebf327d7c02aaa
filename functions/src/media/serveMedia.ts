import type { Firestore } from "firebase-admin/firestore";
import { type HttpsFunction, onRequest } from "firebase-functions/https";

import { MAX_FUNCTION_INSTANCES } from "../runtimeOptions";

import { getMediaUrl, readMedia } from "./mediaStorage";

const MEDIA_PATH_PATTERN = /\/([0-9a-f]{32})(\/thumbnail)?$/;
const ALLOWED_METHODS = ["GET", "HEAD"];
const MEDIA_HEADERS = {
  "Content-Type": "image/webp",
  "Cache-Control": "private, max-age=31536000, immutable",
  "X-Content-Type-Options": "nosniff",
};

/** Needs no sign-in: the random id in the URL is the credential. */
export function defineServeMedia(firestore: Firestore): HttpsFunction {
  return onRequest(
    { maxInstances: MAX_FUNCTION_INSTANCES, memory: "512MiB" },
    async (request, response) => {
      if (!ALLOWED_METHODS.includes(request.method)) {
        response.set("Allow", ALLOWED_METHODS.join(", ")).sendStatus(405);
        return;
      }
      const [, mediaId, thumbnailSuffix] =
        MEDIA_PATH_PATTERN.exec(request.path) ?? [];
      const bytes =
        mediaId &&
        (await readMedia(firestore, {
          url: getMediaUrl(mediaId),
          variant: thumbnailSuffix ? "thumbnail" : "full",
        }));
      if (!bytes) {
        response.sendStatus(404);
        return;
      }
      response.set(MEDIA_HEADERS).send(bytes);
    }
  );
}
