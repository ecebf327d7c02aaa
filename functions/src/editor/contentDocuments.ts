import { isDeepStrictEqual } from "node:util";

import {
  type CollectionReference,
  type DocumentSnapshot,
  FieldValue,
  type Transaction,
} from "firebase-admin/firestore";
import type { z } from "zod";

import type { ContentSaveRequest } from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

/** Null if the document does not exist. `schema` must strip `updatedAt`. */
export function parseContent<Content>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Content>
): Content | null {
  return snapshot.exists
    ? schema.parse({ ...snapshot.data(), id: snapshot.id })
    : null;
}

/** Phones and the assistant find changed documents by `updatedAt`. */
export function setContent(
  transaction: Transaction,
  collection: CollectionReference,
  { id, ...fields }: { id: string }
): void {
  transaction.set(collection.doc(id), {
    ...fields,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/**
 * Compares whole records, not a revision, so that it also detects an import.
 * A retry of a save that was applied finds its own `content`, and passes.
 */
export function assertNoEditConflict<Content>(
  current: Content | null,
  { content, expected }: ContentSaveRequest<Content>
): void {
  if (
    current !== null &&
    !isDeepStrictEqual(current, expected) &&
    !isDeepStrictEqual(current, content)
  ) {
    throw createCallableError(
      { code: "editConflict", current },
      "The stored document differs from expected."
    );
  }
}
