import { randomUUID } from "expo-crypto";

import { phonePhotoCapture } from "@/services/photoCapture";
import type {
  MediaFile,
  PhotoCaptureService,
  PhotoFileStore,
} from "@/services/types";

async function readAsDataUri(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();

  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function parseDataUri(dataUri: string): MediaFile {
  return { base64: dataUri.slice(dataUri.indexOf(",") + 1) };
}

/** Expo's camera, picker and manipulator run in a browser; its `File` does not. */
export const browserPhotoCapture: PhotoCaptureService = {
  ...phonePhotoCapture,
  readPhoto: async ({ uri }) => parseDataUri(await readAsDataUri(uri)),
};

/** Keeps up to about 5 MB of queued photos in `localStorage`, across reloads. */
export const browserPhotoFiles: PhotoFileStore = {
  async saveFile(sourceUri) {
    const fileName = `${randomUUID()}.jpg`;
    localStorage.setItem(fileName, await readAsDataUri(sourceUri));
    return fileName;
  },
  async readFile(fileName) {
    const dataUri = localStorage.getItem(fileName);
    if (dataUri === null) {
      throw new Error(`localStorage has no photo file "${fileName}".`);
    }
    return parseDataUri(dataUri);
  },
  deleteFile: async (fileName) => localStorage.removeItem(fileName),
  resolveUri: (fileName) => localStorage.getItem(fileName) ?? "data:,",
};
