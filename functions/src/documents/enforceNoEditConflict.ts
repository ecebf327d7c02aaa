import { isDeepStrictEqual } from "node:util";

import type { ContentSaveRequest } from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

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
