import {
  FieldPath,
  FieldValue,
  type Firestore,
} from "firebase-admin/firestore";
import type { HttpsError } from "firebase-functions/https";

import {
  type CallableErrorDetails,
  COLLECTION_PATHS,
  HOUR_MS,
  SECOND_MS,
} from "@gharsa/domain";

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

/** Counts one request for `key` in a fixed window, and throws past `limit`. */
export async function enforceRateLimit(
  firestore: Firestore,
  { key, limit, now }: { key: string; limit: RequestLimit; now: number }
): Promise<void> {
  const windowEnd = now - (now % limit.windowMs) + limit.windowMs;
  const counterRef = firestore
    .collection(COLLECTION_PATHS.rateLimits)
    .doc(`${hashDocumentId(key)}_${windowEnd}`);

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

/** Deletes the counters of `key` in every window. */
export async function deleteRateLimitCounters(
  firestore: Firestore,
  key: string
): Promise<void> {
  const idPrefix = hashDocumentId(key);
  const counters = await firestore
    .collection(COLLECTION_PATHS.rateLimits)
    .where(FieldPath.documentId(), ">=", idPrefix)
    .where(FieldPath.documentId(), "<", `${idPrefix}\uf8ff`)
    .get();
  await Promise.all(counters.docs.map(({ ref }) => ref.delete()));
}
