import { isDeepStrictEqual } from "node:util";

import {
  type CollectionReference,
  FieldValue,
  type Transaction,
} from "firebase-admin/firestore";

import type { ContentSaveRequest } from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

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
export function enforceNoEditConflict<Content>(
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
