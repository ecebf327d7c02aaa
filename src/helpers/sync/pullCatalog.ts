import { savePulledCatalogDocuments } from "@/helpers/database/catalog";
import type { GardenDatabase } from "@/helpers/database/types";

import { pullCollection } from "./pullCollection";
import type { CatalogRemote } from "./types";

const CATALOG_COLLECTIONS = ["catalogPlants", "dailyTips"] as const;

/**
 * Returns whether a plant or tip changed. Rejects with a `BackendError`; the
 * pages stored before the failure stay.
 */
export async function pullCatalog(
  database: GardenDatabase,
  catalogRemote: CatalogRemote
): Promise<boolean> {
  let hasChanged = false;
  for (const collection of CATALOG_COLLECTIONS) {
    await pullCollection({
      database,
      remote: catalogRemote,
      collection,
      async savePage(transaction, { documents }) {
        if (
          await savePulledCatalogDocuments(transaction, collection, documents)
        ) {
          hasChanged = true;
        }
      },
    });
  }
  return hasChanged;
}
