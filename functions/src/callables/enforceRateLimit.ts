import {
  FieldPath,
  FieldValue,
  type Firestore,
} from "firebase-admin/firestore";
import type { HttpsError } from "firebase-functions/https";

import {
  type CallableErrorDetails,
  callableRequestSchemas,
  COLLECTION_PATHS,
  HOUR_MS,
  SECOND_MS,
} from "@gharsa/domain";

import { drainQuery } from "../documents/drainQuery";
import { hashDocumentId } from "../documents/hashDocumentId";

import { createCallableError } from "./createCallableError";

export interface RequestLimit {
  maxRequests: number;
  windowMs: number;
  /** Replaces the default `rateLimited` details. */
  errorDetails?: CallableErrorDetails;
}

/** Generous, because mobile carriers put many phones behind one address. */
export const IP_ADDRESS_LIMIT = { maxRequests: 300, windowMs: HOUR_MS };

export function createRateLimitError(
  { maxRequests, windowMs, errorDetails }: RequestLimit,
  retryAfterMs: number
): HttpsError {
  const retryAfterSeconds = Math.ceil(retryAfterMs / SECOND_MS);
  return createCallableError(
    errorDetails ?? { code: "rateLimited", retryAfterSeconds },
    `The limit is ${maxRequests} per ${windowMs / SECOND_MS} s; retry in ${retryAfterSeconds} s.`
  );
}

interface CountedRequest {
  callableName: string;
  callerId: string;
  limit: RequestLimit;
  now: number;
}

function getCounterIdPrefix(callableName: string, callerId: string): string {
  return hashDocumentId(`${callableName}:${callerId}`);
}

/** Counts one request in a fixed window, and throws past `limit`. */
export async function enforceRateLimit(
  firestore: Firestore,
  { callableName, callerId, limit, now }: CountedRequest
): Promise<void> {
  const windowEnd = now - (now % limit.windowMs) + limit.windowMs;
  const counterRef = firestore
    .collection(COLLECTION_PATHS.rateLimits)
    .doc(`${getCounterIdPrefix(callableName, callerId)}_${windowEnd}`);

  // An increment and a read take no lock, unlike a transaction. Parallel
  // requests can read too high a count, but never too low a one.
  await counterRef.set(
    { requestCount: FieldValue.increment(1), expiresAt: new Date(windowEnd) },
    { merge: true }
  );
  const counter = await counterRef.get();
  if (counter.get("requestCount") > limit.maxRequests) {
    throw createRateLimitError(limit, windowEnd - now);
  }
}

/** Deletes the counters of `uid` for every callable and window. */
export async function deleteCallerRateLimits(
  firestore: Firestore,
  uid: string
): Promise<void> {
  await Promise.all(
    Object.keys(callableRequestSchemas).map((callableName) => {
      const idPrefix = getCounterIdPrefix(callableName, uid);
      return drainQuery(
        firestore
          .collection(COLLECTION_PATHS.rateLimits)
          .where(FieldPath.documentId(), ">=", idPrefix)
          .where(FieldPath.documentId(), "<", `${idPrefix}\uf8ff`),
        ({ ref }) => ref.delete()
      );
    })
  );
}
