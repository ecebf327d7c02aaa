import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";

import type { CallableErrorDetails } from "@gharsa/domain";

const STATUS_BY_CODE: Record<CallableErrorDetails["code"], FunctionsErrorCode> =
  {
    invalidInput: "invalid-argument",
    rateLimited: "resource-exhausted",
    unauthenticated: "unauthenticated",
    forbidden: "permission-denied",
    codeWrong: "permission-denied",
    codeExpired: "failed-precondition",
    codeLocked: "failed-precondition",
    accountDisabled: "permission-denied",
    mailUnavailable: "unavailable",
    mediaNotAnImage: "invalid-argument",
    mediaTooLarge: "invalid-argument",
    mediaTooManyPixels: "invalid-argument",
    mediaDailyLimit: "resource-exhausted",
  };

/** The app shows its own text for `details`; `message` is for developers. */
export function createCallableError(
  details: CallableErrorDetails,
  message: string
): HttpsError {
  return new HttpsError(STATUS_BY_CODE[details.code], message, details);
}
