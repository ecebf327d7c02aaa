import * as z from "@gharsa/libraries/zod";

import {
  careLogSchema,
  DELETION_REASONS,
  type DeletionReason,
} from "../garden/schemas";

/** A document's content, without its id and server timestamps. */
export type DocumentFields = Record<string, unknown>;

export const tombstoneSchema = z.object({ deleted: z.literal(true) });

/** Keeps the fields from which streaks and points are derived. */
export const careLogTombstoneSchema = careLogSchema
  .pick({ type: true, at: true, localDate: true, earliestDueDate: true })
  .extend({
    ...tombstoneSchema.shape,
    deletionReason: z.enum(DELETION_REASONS),
  });

export function isTombstone(fields: DocumentFields | undefined): boolean {
  return fields?.deleted === true;
}

/** The document that replaces `fields` when it is deleted from `collection`. */
export function createTombstone(
  collection: string,
  fields: DocumentFields,
  deletionReason: DeletionReason
): DocumentFields {
  if (collection !== "careLogs") {
    return { deleted: true };
  }
  const { type, at, localDate, earliestDueDate } = fields;
  return {
    deleted: true,
    deletionReason,
    type,
    at,
    localDate,
    earliestDueDate,
  };
}
