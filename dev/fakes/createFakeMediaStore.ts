import { BackendError } from "@/helpers/errors/BackendError";
import type { MediaStore } from "@/services/types";
import { MAX_PHOTO_BYTES } from "@gharsa/domain";

const MEDIA_ID_LENGTH = 32;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Each format's file signature, as it begins in base64. */
const IMAGE_SIGNATURES = [
  { prefix: "/9j/", mimeType: "image/jpeg" },
  { prefix: "iVBORw0KGg", mimeType: "image/png" },
  { prefix: "UklGR", mimeType: "image/webp" },
];

export interface FakeMediaStore extends MediaStore {
  listUrls(): string[];
}

function createMediaUrl(): string {
  const digits = Array.from({ length: MEDIA_ID_LENGTH }, () =>
    Math.floor(Math.random() * 16).toString(16)
  );
  return `/serveMedia/${digits.join("")}`;
}

/** Keeps uploads in memory. Checks a file's size and signature, not its pixels. */
export function createFakeMediaStore(): FakeMediaStore {
  const dataUrisByUrl = new Map<string, string>();

  return {
    async upload({ base64 }) {
      const characterCount = base64.replace(/=+$/, "").length;
      if (
        Math.floor(characterCount * BYTES_PER_BASE64_CHARACTER) >
        MAX_PHOTO_BYTES
      ) {
        throw new BackendError({ code: "mediaTooLarge" });
      }
      const format = IMAGE_SIGNATURES.find(({ prefix }) =>
        base64.startsWith(prefix)
      );
      if (!format) {
        throw new BackendError({ code: "mediaNotAnImage" });
      }
      const url = createMediaUrl();
      dataUrisByUrl.set(url, `data:${format.mimeType};base64,${base64}`);
      return { url };
    },
    async remove(url) {
      dataUrisByUrl.delete(url);
    },
    // An empty data URI fails to load as an image, as a removed photo does.
    resolveUri: (url) => dataUrisByUrl.get(url) ?? "data:,",
    listUrls: () => [...dataUrisByUrl.keys()],
  };
}
