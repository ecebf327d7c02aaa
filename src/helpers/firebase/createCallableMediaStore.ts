import type { MediaStore } from "@/services/types";
import { getThumbnailUrl } from "@gharsa/domain";

import type { CallFunction } from "./types";

interface CallableMediaStoreOptions {
  callFunction: CallFunction;
  /** The address under which each function is served, without a final slash. */
  functionsOrigin: string;
}

export function createCallableMediaStore({
  callFunction,
  functionsOrigin,
}: CallableMediaStoreOptions): MediaStore {
  return {
    upload: ({ base64 }) => callFunction("uploadMedia", { base64 }),
    async remove(url) {
      await callFunction("removeMedia", { url });
    },
    resolveUri: (url, size) =>
      functionsOrigin + (size === "thumbnail" ? getThumbnailUrl(url) : url),
  };
}
