import type { DocumentSnapshot } from "firebase-admin/firestore";

import { catalogPlants } from "@gharsa/content/catalog";
import { type CatalogPlant, storedCatalogPlantSchema } from "@gharsa/domain";

import { parseDocument } from "../documents/parseDocument";

/** The stored plant or, until it is imported, the bundled one that phones show. */
export function resolveCatalogPlant(
  snapshot: DocumentSnapshot
): CatalogPlant | null {
  if (snapshot.exists) return parseDocument(snapshot, storedCatalogPlantSchema);
  const bundledPlant = catalogPlants.find(({ id }) => id === snapshot.id);
  return bundledPlant ? storedCatalogPlantSchema.parse(bundledPlant) : null;
}
