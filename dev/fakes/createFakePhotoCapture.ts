import type { PhotoCaptureService } from "@/services/types";

const DATA_URI_PREFIX = "data:image/jpeg;base64,";

/** Has a JPEG's signature, which is all that the fake `MediaStore` checks. */
export const FAKE_PHOTO_URI = `${DATA_URI_PREFIX}/9j/AAAA`;

/** Has every permission, and picks one photo that it leaves unchanged. */
export function createFakePhotoCapture(): PhotoCaptureService {
  return {
    getCameraPermission: async () => "granted",
    requestCameraPermission: async () => "granted",
    isGalleryDenied: async () => false,
    pickPhotos: async () => [FAKE_PHOTO_URI],
    recoverPickedPhotos: async () => [],
    compressPhoto: async (uri) => ({ uri, width: 1200, height: 1600 }),
    readPhoto: async ({ uri }) => ({
      base64: uri.slice(DATA_URI_PREFIX.length),
    }),
  };
}
