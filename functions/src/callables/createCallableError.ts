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
    totalChanged: "failed-precondition",
    stockInsufficient: "failed-precondition",
    orderIdUsed: "already-exists",
    productUnavailable: "failed-precondition",
    cityNotServed: "failed-precondition",
    currencyMismatch: "failed-precondition",
    tooManyOpenOrders: "resource-exhausted",
    orderNotFound: "not-found",
    orderOutForDelivery: "failed-precondition",
    orderStatusChanged: "aborted",
    productPhotoMissing: "failed-precondition",
    stockBelowZero: "failed-precondition",
    adjustmentIdUsed: "already-exists",
    cityNameTaken: "already-exists",
    assistantDailyLimit: "resource-exhausted",
    assistantConsentRequired: "failed-precondition",
    assistantPhotoMissing: "not-found",
    photoRecognitionFailed: "unavailable",
    photoRecognitionUnavailable: "failed-precondition",
    mediaNotAnImage: "invalid-argument",
    mediaTooLarge: "invalid-argument",
    mediaTooManyPixels: "invalid-argument",
    mediaDailyLimit: "resource-exhausted",
    rulesNotAccepted: "failed-precondition",
    postingSuspended: "permission-denied",
    postDailyLimit: "resource-exhausted",
    postPhotoUnavailable: "failed-precondition",
    postChallengeClosed: "failed-precondition",
    contentUnavailable: "not-found",
    commentRefused: "permission-denied",
    reportOwnContent: "failed-precondition",
    challengeNotFound: "not-found",
    challengeFinished: "failed-precondition",
    challengeCompleted: "failed-precondition",
    challengeHasPosts: "failed-precondition",
    editConflict: "aborted",
    pairedPlantMissing: "failed-precondition",
    plantPhotoMissing: "failed-precondition",
    tipDateTaken: "already-exists",
  };

/** The app shows its own text for `details`; `message` is for developers. */
export function createCallableError(
  details: CallableErrorDetails,
  message: string
): HttpsError {
  return new HttpsError(STATUS_BY_CODE[details.code], message, details);
}
