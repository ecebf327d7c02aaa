import type { Firestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import {
  type CatalogPlant,
  COLLECTION_PATHS,
  MINUTE_MS,
  storedCatalogPlantSchema,
} from "@gharsa/domain";

const DEFAULT_TTL_MS = 5 * MINUTE_MS;

interface CatalogCacheOptions<Value> {
  firestore: Firestore;
  getCurrentTime(): number;
  catalogCacheTtlMs?: number;
  bundledPlants: CatalogPlant[];
  /** Runs on first use, and again only after a plant has changed. */
  buildValue(plants: CatalogPlant[]): Value;
}

/**
 * Caches a value derived from the current catalogue: `catalogPlants` on top of
 * `bundledPlants`. A refresh reads only the documents changed since the last.
 */
export function createCatalogCache<Value>({
  firestore,
  getCurrentTime,
  catalogCacheTtlMs = DEFAULT_TTL_MS,
  bundledPlants,
  buildValue,
}: CatalogCacheOptions<Value>): () => Promise<Value> {
  const plantsById = new Map(bundledPlants.map((plant) => [plant.id, plant]));
  let changesQuery = firestore
    .collection(COLLECTION_PATHS.catalogPlants)
    .orderBy("updatedAt");
  let value: Value | undefined;
  let refreshedAt = 0;
  let pendingRefresh: Promise<Value> | undefined;

  async function refreshValue(): Promise<Value> {
    const startedAt = getCurrentTime();
    const { docs } = await changesQuery.get();
    for (const snapshot of docs) {
      const plant = storedCatalogPlantSchema.safeParse({
        ...snapshot.data(),
        id: snapshot.id,
      });
      if (plant.success) {
        plantsById.set(snapshot.id, plant.data);
      } else {
        logger.warn("Skipped an invalid catalogue plant", { id: snapshot.id });
      }
    }
    if (docs.length > 0) {
      changesQuery = changesQuery.startAfter(docs.at(-1));
      value = undefined;
    }
    value ??= buildValue([...plantsById.values()]);
    refreshedAt = startedAt;
    return value;
  }

  return async () => {
    if (value && getCurrentTime() - refreshedAt < catalogCacheTtlMs) {
      return value;
    }
    pendingRefresh ??= refreshValue().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  };
}
