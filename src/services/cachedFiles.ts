import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import type { JsonFile } from "./types";

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/**
 * The file stays until the next call, because on Android the receiving app can
 * read it after `shareAsync` has resolved.
 */
export async function shareJsonFile({
  fileName,
  json,
}: JsonFile): Promise<void> {
  deleteSharedFiles();
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(json);
  await shareAsync(file.uri, {
    mimeType: "application/json",
    UTI: "public.json",
  });
}

export async function deleteCachedFiles(): Promise<void> {
  deleteSharedFiles();
  await Image.clearDiskCache();
}
