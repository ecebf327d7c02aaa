import { isDeepStrictEqual } from "node:util";

import type {
  DocumentReference,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";

import {
  buildPairFields,
  type CatalogPhoto,
  type CatalogPlant,
  COLLECTION_PATHS,
  type ContentSaveRequest,
  listPairEntries,
  mediaUrlSchema,
  type PairEntry,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import { resolveCatalogPlant } from "../catalog/resolveCatalogPlant";
import { enforceNoEditConflict } from "../documents/enforceNoEditConflict";
import { replaceStaffMedia } from "../media/mediaStorage";

import { setContent } from "./setContent";

function findPairEntry(
  plant: CatalogPlant,
  neighborId: string
): PairEntry | undefined {
  return listPairEntries(plant).find(({ plantId }) => plantId === neighborId);
}

/** Returns `neighbor` with `plant`'s side of their pair, or null if it has it. */
function mirrorPair(
  plant: CatalogPlant,
  neighbor: CatalogPlant
): CatalogPlant | null {
  const entry = findPairEntry(plant, neighbor.id);
  const mirroredEntry = entry && { ...entry, plantId: plant.id };
  if (isDeepStrictEqual(mirroredEntry, findPairEntry(neighbor, plant.id))) {
    return null;
  }
  const entries = listPairEntries(neighbor).filter(
    ({ plantId }) => plantId !== plant.id
  );
  if (mirroredEntry) entries.push(mirroredEntry);
  return { ...neighbor, ...buildPairFields(entries) };
}

function isMediaUrl(url: string | undefined): url is string {
  return mediaUrlSchema.safeParse(url).success;
}

interface PhotoChange {
  previousPhotos: CatalogPhoto[];
  photos: CatalogPhoto[];
  uploaderUid: string;
}

/** It reads and then writes, so it must follow the transaction's other reads. */
async function replacePhotos(
  transaction: Transaction,
  plantRef: DocumentReference,
  { previousPhotos, photos, uploaderUid }: PhotoChange
): Promise<void> {
  const previousUrls = previousPhotos.map(({ url }) => url);
  const urls = photos.map(({ url }) => url);
  const hasAllPhotos =
    urls.every((url) => previousUrls.includes(url) || isMediaUrl(url)) &&
    (await replaceStaffMedia(transaction, plantRef, {
      previousUrls: previousUrls.filter(isMediaUrl),
      urls: urls.filter(isMediaUrl),
      uploaderUid,
    }));
  if (!hasAllPhotos) {
    throw createCallableError(
      { code: "plantPhotoMissing" },
      "Each new URL in content.photos must be an unused upload of the caller."
    );
  }
}

export async function saveCatalogPlant(
  firestore: Firestore,
  request: ContentSaveRequest<CatalogPlant>,
  editorUid: string
): Promise<null> {
  const { content: plant } = request;
  const plants = firestore.collection(COLLECTION_PATHS.catalogPlants);

  await firestore.runTransaction(async (transaction) => {
    const currentPlant = resolveCatalogPlant(
      await transaction.get(plants.doc(plant.id))
    );
    enforceNoEditConflict(currentPlant, request);

    const neighborIds = Object.keys({
      ...currentPlant?.pairReasons,
      ...plant.pairReasons,
    });
    const changedNeighbors = await Promise.all(
      neighborIds.map(async (neighborId) => {
        const neighbor = resolveCatalogPlant(
          await transaction.get(plants.doc(neighborId))
        );
        if (!neighbor && findPairEntry(plant, neighborId)) {
          throw createCallableError(
            { code: "pairedPlantMissing" },
            `Plant ${neighborId} does not exist.`
          );
        }
        return neighbor && mirrorPair(plant, neighbor);
      })
    );

    await replacePhotos(transaction, plants.doc(plant.id), {
      previousPhotos: currentPlant?.photos ?? [],
      photos: plant.photos,
      uploaderUid: editorUid,
    });
    for (const changedPlant of [plant, ...changedNeighbors]) {
      if (changedPlant) setContent(transaction, plants, changedPlant);
    }
  });
  return null;
}
