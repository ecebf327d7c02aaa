import type { CatalogCollection } from "@/helpers/database";

import {
  createFakeDocumentStore,
  type FakeDocumentStore,
} from "./createFakeDocumentStore";

export type FakeCatalogRemote = FakeDocumentStore<CatalogCollection>;

/** Starts empty; `setDocument` publishes a plant or a tip. */
export function createFakeCatalogRemote(): FakeCatalogRemote {
  return createFakeDocumentStore();
}
