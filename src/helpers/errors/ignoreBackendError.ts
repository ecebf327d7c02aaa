import { BackendError } from "./BackendError";

/**
 * A `catch` handler for a background request, which the next sync repeats.
 * Any other error is a defect, and is rethrown.
 */
export function ignoreBackendError(error: unknown): undefined {
  if (!(error instanceof BackendError)) throw error;
}
