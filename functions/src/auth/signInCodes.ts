import { createHmac, timingSafeEqual } from "node:crypto";

import { type DocumentReference, FieldValue } from "firebase-admin/firestore";
import type { HttpsError } from "firebase-functions/https";

import {
  COLLECTION_PATHS,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  UTC_DAY_MS,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import {
  createRateLimitError,
  type RequestLimit,
} from "../callables/enforceRateLimit";
import type { FunctionDependencies } from "../dependencies";

const MAX_CODE_ATTEMPTS = 5;

/** Sliding windows, for each address. */
const SEND_LIMITS: RequestLimit[] = [
  { maxRequests: 1, windowMs: MINUTE_MS },
  { maxRequests: 5, windowMs: HOUR_MS },
  { maxRequests: 10, windowMs: UTC_DAY_MS },
];

/** `authCodes/{keyed hash of the address}`. */
interface AuthCodeDocument {
  /** When each code of the last day was sent, oldest first. */
  sendTimes?: number[];
  activeCode?: { hash: Buffer; validUntil: number; attemptCount: number };
}

interface AddressedCode {
  email: string;
  code: string;
}

function computeHmac(
  { getCodeSecret }: FunctionDependencies,
  text: string
): Buffer {
  return createHmac("sha256", getCodeSecret()).update(text).digest();
}

function hashCode(
  dependencies: FunctionDependencies,
  { email, code }: AddressedCode
): Buffer {
  return computeHmac(dependencies, `${email}:${code}`);
}

function getAuthCodeRef(
  dependencies: FunctionDependencies,
  email: string
): DocumentReference<AuthCodeDocument> {
  const addressHash = computeHmac(dependencies, email).toString("hex");
  return dependencies.firestore
    .collection(COLLECTION_PATHS.authCodes)
    .doc(addressHash);
}

/** Returns the limit that delays the next code longest, and by how much. */
function findLongestDelay(
  sendTimes: number[],
  now: number
): { limit: RequestLimit; delayMs: number } {
  return SEND_LIMITS.map((limit) => {
    const oldestCountedTime = sendTimes.at(-limit.maxRequests) ?? -Infinity;
    return { limit, delayMs: oldestCountedTime + limit.windowMs - now };
  }).reduce((longest, next) =>
    next.delayMs > longest.delayMs ? next : longest
  );
}

/**
 * Counts a mail sent at `sendTime` toward the limits of `email`, or throws
 * `rateLimited`. Returns the milliseconds until the next one is allowed.
 */
export function reserveSend(
  dependencies: FunctionDependencies,
  { email, sendTime }: { email: string; sendTime: number }
): Promise<number> {
  const authCodeRef = getAuthCodeRef(dependencies, email);

  return dependencies.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(authCodeRef)).data();
    const earlierTimes = (stored?.sendTimes ?? []).filter(
      (time) => time > sendTime - UTC_DAY_MS
    );
    const { limit, delayMs } = findLongestDelay(earlierTimes, sendTime);
    if (delayMs > 0) {
      throw createRateLimitError(limit, delayMs);
    }

    const fields = {
      sendTimes: [...earlierTimes, sendTime],
      expiresAt: new Date(sendTime + UTC_DAY_MS),
    };
    transaction.set(authCodeRef, fields, { merge: true });
    return findLongestDelay(fields.sendTimes, sendTime).delayMs;
  });
}

/** Undoes `reserveSend` for a mail that was not sent. */
export async function releaseSend(
  dependencies: FunctionDependencies,
  { email, sendTime }: { email: string; sendTime: number }
): Promise<void> {
  await getAuthCodeRef(dependencies, email).update({
    sendTimes: FieldValue.arrayRemove(sendTime),
  });
}

/** Replaces any earlier code of the address. */
export async function activateCode(
  dependencies: FunctionDependencies,
  addressedCode: AddressedCode
): Promise<void> {
  await getAuthCodeRef(dependencies, addressedCode.email).update({
    activeCode: {
      hash: hashCode(dependencies, addressedCode),
      validUntil:
        dependencies.getCurrentTime() +
        SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
      attemptCount: 0,
    },
  } satisfies AuthCodeDocument);
}

function createAttemptError(remainingAttempts: number): HttpsError {
  return createCallableError(
    remainingAttempts > 0
      ? { code: "codeWrong", remainingAttempts }
      : { code: "codeLocked" },
    `The code was refused; ${remainingAttempts} of ${MAX_CODE_ATTEMPTS} attempts remain.`
  );
}

/** Deletes a correct code, or throws `codeExpired`, `codeWrong` or `codeLocked`. */
export async function consumeCode(
  dependencies: FunctionDependencies,
  addressedCode: AddressedCode
): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  const authCodeRef = getAuthCodeRef(dependencies, addressedCode.email);
  const hash = hashCode(dependencies, addressedCode);

  // The error is returned: throwing it would roll back the attempt count.
  const error = await firestore.runTransaction(async (transaction) => {
    const activeCode = (await transaction.get(authCodeRef)).data()?.activeCode;
    if (!activeCode || getCurrentTime() >= activeCode.validUntil) {
      return createCallableError(
        { code: "codeExpired" },
        "The address has no active code."
      );
    }
    const remainingAttempts = MAX_CODE_ATTEMPTS - activeCode.attemptCount;
    if (remainingAttempts === 0) {
      return createAttemptError(0);
    }
    if (!timingSafeEqual(hash, activeCode.hash)) {
      transaction.update(authCodeRef, {
        "activeCode.attemptCount": activeCode.attemptCount + 1,
      });
      return createAttemptError(remainingAttempts - 1);
    }
    transaction.update(authCodeRef, { activeCode: FieldValue.delete() });
    return null;
  });

  if (error) {
    throw error;
  }
}

export async function deleteSignInCodes(
  dependencies: FunctionDependencies,
  email: string
): Promise<void> {
  await getAuthCodeRef(dependencies, email).delete();
}
