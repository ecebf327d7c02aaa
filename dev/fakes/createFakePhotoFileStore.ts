import type { PhotoFileStore } from "@/services/types";

const DATA_URI_PREFIX = /^data:[^,]*;base64,/;

interface FakePhotoFileStore extends PhotoFileStore {
  listFileNames(): string[];
}

/** Keeps files in memory. Each `sourceUri` is a base64 data URI. */
export function createFakePhotoFileStore(): FakePhotoFileStore {
  const dataUrisByFileName = new Map<string, string>();
  let savedFileCount = 0;

  return {
    async saveFile(sourceUri) {
      if (!DATA_URI_PREFIX.test(sourceUri)) {
        throw new Error(`sourceUri "${sourceUri}" is not a base64 data URI.`);
      }
      savedFileCount += 1;
      const fileName = `photo-${savedFileCount}.jpg`;
      dataUrisByFileName.set(fileName, sourceUri);
      return fileName;
    },
    async readFile(fileName) {
      const dataUri = dataUrisByFileName.get(fileName);
      if (dataUri === undefined) {
        throw new Error(`Photo file "${fileName}" does not exist.`);
      }
      return { base64: dataUri.replace(DATA_URI_PREFIX, "") };
    },
    async deleteFile(fileName) {
      dataUrisByFileName.delete(fileName);
    },
    resolveUri: (fileName) => dataUrisByFileName.get(fileName) ?? "data:,",
    listFileNames: () => [...dataUrisByFileName.keys()],
  };
}
