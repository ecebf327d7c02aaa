import isEqual from "fast-deep-equal";
import { FieldValue, type Firestore } from "firebase-admin/firestore";

import {
  type CatalogPhoto,
  type CatalogPlant,
  getCatalogPlantPath,
} from "@gharsa/domain";

/**
 * Copies the URLs of `importedPlant` to the stored photos that have none, for a
 * plant that `writeContent` skips because it was edited.
 */
export function linkImportedPhotos(
  firestore: Firestore,
  importedPlant: CatalogPlant
): Promise<void> {
  const plantRef = firestore.doc(getCatalogPlantPath(importedPlant.id));
  const urlsByFileName = new Map(
    importedPlant.photos.map(({ fileName, url }) => [fileName, url])
  );

  return firestore.runTransaction(async (transaction) => {
    const storedPhotos: CatalogPhoto[] =
      (await transaction.get(plantRef)).get("photos") ?? [];
    const photos = storedPhotos.map((photo) => {
      const url = urlsByFileName.get(photo.fileName);
      return url && !photo.url ? { ...photo, url } : photo;
    });
    if (!isEqual(photos, storedPhotos)) {
      transaction.update(plantRef, {
        photos,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}
