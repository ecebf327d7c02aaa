import type { Services } from "@/services/types";

import { getDatabaseFileName, openGardenDatabase } from "./openGardenDatabase";

/** Deletes the closed database of user `uid`, and the photo files it names. */
export async function deleteGardenDatabase(
  { openSqlConnection, deleteSqlFile, photoFiles }: Services,
  uid: string
): Promise<void> {
  const database = await openGardenDatabase(openSqlConnection, uid);
  const photos = await database
    .queryRows<{ fileName: string }>("SELECT fileName FROM photos")
    .finally(() => database.close());

  await Promise.all(
    photos.map(({ fileName }) => photoFiles.deleteFile(fileName))
  );
  await deleteSqlFile(getDatabaseFileName(uid));
}
