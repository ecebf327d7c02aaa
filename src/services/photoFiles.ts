import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

import type { PhotoFileStore } from "./types";

// The cache directory can be purged, and an iOS update moves the container, so
// files are kept in the document directory and stored by relative name.
function getFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const phonePhotoFiles: PhotoFileStore = {
  async saveFile(sourceUri) {
    const fileName = `${randomUUID()}.jpg`;
    await new File(sourceUri).copy(getFile(fileName));
    return fileName;
  },
  readFile: async (fileName) => ({ base64: await getFile(fileName).base64() }),
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
  resolveUri: (fileName) => getFile(fileName).uri,
};
