import type { Firestore } from "firebase-admin/firestore";

import {
  type CatalogPhoto,
  type CatalogPlant,
  COLLECTION_PATHS,
  getCatalogPlantPath,
} from "@gharsa/domain";

import { hashDocumentId } from "../../functions/src/documents/hashDocumentId";
import { encodePhoto } from "../../functions/src/media/encodePhoto";
import {
  type EncodedPhoto,
  saveMedia,
} from "../../functions/src/media/mediaStorage";

import {
  type CommonsSettings,
  downloadCommonsPhoto,
} from "./downloadCommonsPhoto";

interface ImportContext {
  firestore: Firestore;
  commons: CommonsSettings;
}

async function importPhoto(
  { firestore, commons }: ImportContext,
  plantId: string,
  photo: CatalogPhoto
): Promise<{ photo: CatalogPhoto; failure?: string }> {
  const recordId = hashDocumentId(
    JSON.stringify([plantId, photo.fileName, photo.license])
  );
  const record = await firestore
    .collection(COLLECTION_PATHS.importedPhotos)
    .doc(recordId)
    .get();
  if (record.exists) {
    return { photo: { ...photo, url: record.get("url") } };
  }

  let encodedPhoto: EncodedPhoto;
  try {
    encodedPhoto = await encodePhoto(
      await downloadCommonsPhoto(photo, commons)
    );
  } catch (error) {
    return {
      photo,
      failure: `${plantId}, "${photo.fileName}": ${(error as Error).message}`,
    };
  }

  const url = await saveMedia(firestore, encodedPhoto, {
    ownerUid: null,
    documentPath: getCatalogPlantPath(plantId),
    unreferencedSince: null,
  });
  await record.ref.set({ url });
  return { photo: { ...photo, url } };
}

/**
 * Copies each photo into media storage, unless an earlier run did, and returns
 * `plant` with their URLs. A photo that fails keeps its credit and has no URL.
 */
export async function importPlantPhotos(
  context: ImportContext,
  plant: CatalogPlant
): Promise<{ plant: CatalogPlant; failures: string[] }> {
  const results = [];
  // One at a time, because Commons answers 429 to bursts.
  for (const photo of plant.photos) {
    results.push(await importPhoto(context, plant.id, photo));
  }
  return {
    plant: { ...plant, photos: results.map(({ photo }) => photo) },
    failures: results.flatMap(({ failure }) => failure ?? []),
  };
}
