import type { DocumentSnapshot } from "firebase-admin/firestore";

import { catalogPlants } from "@gharsa/content/catalog";
import { type CatalogPlant, catalogPlantSchema } from "@gharsa/domain";

import { parseDocument } from "../documents/parseDocument";

const storedPlantSchema = catalogPlantSchema.strip();

/** The stored plant or, until it is imported, the bundled one that phones show. */
export function resolveCatalogPlant(
  snapshot: DocumentSnapshot
): CatalogPlant | null {
  if (snapshot.exists) return parseDocument(snapshot, storedPlantSchema);
  const bundledPlant = catalogPlants.find(({ id }) => id === snapshot.id);
  return bundledPlant ? storedPlantSchema.parse(bundledPlant) : null;
}
