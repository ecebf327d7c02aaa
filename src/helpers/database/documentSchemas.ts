import {
  careLogSchema,
  careLogTombstoneSchema,
  type DocumentFields,
  growthEntrySchema,
  isTombstone,
  spaceSchema,
  tombstoneSchema,
  userPlantSchema,
  userProfileSchema,
} from "@gharsa/domain";
import type * as z from "@gharsa/libraries/zod";

import type { SyncedCollection } from "./types";

const LIVE_SCHEMAS = {
  profile: userProfileSchema.partial(),
  spaces: spaceSchema.omit({ id: true }),
  plants: userPlantSchema.omit({ id: true }),
  careLogs: careLogSchema.omit({ id: true }),
  growthEntries: growthEntrySchema.omit({ id: true }),
};

/** The schema that validates `fields` and strips the keys that are not synced. */
export function getDocumentSchema(
  collection: SyncedCollection,
  fields: DocumentFields
): z.ZodType<DocumentFields> {
  if (!isTombstone(fields)) {
    return LIVE_SCHEMAS[collection];
  }
  return collection === "careLogs" ? careLogTombstoneSchema : tombstoneSchema;
}
