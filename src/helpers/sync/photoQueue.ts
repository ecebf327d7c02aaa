import {
  attachUploadedPhoto,
  loadNextPendingPhoto,
  loadObsoletePhotos,
  rejectPhoto,
  removeObsoletePhoto,
} from "@/helpers/database/photoUploads";
import type {
  GardenDatabase,
  PhotoRefusalCode,
} from "@/helpers/database/types";
import { BackendError } from "@/helpers/errors/BackendError";
import type { MediaStore, PhotoFileStore } from "@/services/types";

const REFUSAL_CODES: readonly PhotoRefusalCode[] = [
  "mediaNotAnImage",
  "mediaTooLarge",
  "mediaTooManyPixels",
  "mediaDailyLimit",
];

export interface PhotoQueueOptions {
  database: GardenDatabase;
  media: Pick<MediaStore, "upload" | "remove">;
  photoFiles: PhotoFileStore;
}

function findRefusalCode(error: unknown): PhotoRefusalCode | undefined {
  return error instanceof BackendError
    ? REFUSAL_CODES.find((code) => code === error.details.code)
    : undefined;
}

async function uploadPhoto(
  { database, media, photoFiles }: PhotoQueueOptions,
  fileName: string
): Promise<void> {
  const file = await photoFiles.readFile(fileName).catch((cause: unknown) => {
    // An unreadable file would otherwise stay pending forever.
    throw new BackendError({ code: "mediaNotAnImage" }, { cause });
  });
  const { url } = await media.upload(file);
  if (!(await attachUploadedPhoto(database, fileName, url))) {
    await media.remove(url);
  }
}

/**
 * Tries each pending photo once, so that one failure blocks no other photo,
 * and then throws the first transient error.
 */
export async function uploadPendingPhotos(
  options: PhotoQueueOptions
): Promise<void> {
  const { database } = options;
  const errorsByFileName = new Map<string, unknown>();
  let fileName = await loadNextPendingPhoto(database, []);
  while (fileName !== null) {
    try {
      await uploadPhoto(options, fileName);
    } catch (error) {
      const refusalCode = findRefusalCode(error);
      if (refusalCode) {
        await rejectPhoto(database, fileName, refusalCode);
      } else if (error instanceof BackendError) {
        errorsByFileName.set(fileName, error);
      } else {
        throw error;
      }
    }
    fileName = await loadNextPendingPhoto(database, [
      ...errorsByFileName.keys(),
    ]);
  }
  const [firstError] = errorsByFileName.values();
  if (firstError) {
    throw firstError;
  }
}

/** The row outlives its file, so a crash in between leaks no file. */
export async function deleteObsoletePhotoFiles({
  database,
  photoFiles,
}: PhotoQueueOptions): Promise<void> {
  for (const fileName of await loadObsoletePhotos(database)) {
    await photoFiles.deleteFile(fileName);
    await removeObsoletePhoto(database, fileName);
  }
}
