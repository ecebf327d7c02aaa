import type { CallableErrorDetails } from "@gharsa/domain";

export type BackendErrorDetails =
  CallableErrorDetails | { code: "unreachable" | "timeout" };

/** A failed request to Auth, Firestore or a callable. */
export class BackendError extends Error {
  readonly details: BackendErrorDetails;

  constructor(details: BackendErrorDetails, options?: ErrorOptions) {
    super(`Backend request failed: ${JSON.stringify(details)}`, options);
    this.name = "BackendError";
    this.details = details;
  }
}
