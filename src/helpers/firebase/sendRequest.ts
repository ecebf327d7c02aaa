import pTimeout from "p-timeout";

import {
  BackendError,
  type BackendErrorDetails,
} from "@/helpers/errors/BackendError";
import { callableErrorDetailsSchema } from "@gharsa/domain";
import * as z from "@gharsa/libraries/zod";

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Firestore's codes have no prefix. Every code that is not listed is reported
 * as `unreachable`: a callable's network failure, for one, is `internal`.
 */
const DETAILS_BY_SDK_CODE: Record<string, BackendErrorDetails> = {
  "permission-denied": { code: "forbidden" },
  "invalid-argument": { code: "forbidden" },
  unauthenticated: { code: "unauthenticated" },
  "deadline-exceeded": { code: "timeout" },
  "functions/permission-denied": { code: "forbidden" },
  "functions/unauthenticated": { code: "unauthenticated" },
  "functions/deadline-exceeded": { code: "timeout" },
  "auth/invalid-custom-token": { code: "unauthenticated" },
  "auth/invalid-user-token": { code: "unauthenticated" },
  "auth/user-token-expired": { code: "unauthenticated" },
  "auth/user-disabled": { code: "accountDisabled" },
};

const sdkErrorSchema = z.object({
  code: z.string(),
  details: callableErrorDetailsSchema.optional().catch(undefined),
});

function convertToBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) {
    return error;
  }
  const sdkError = sdkErrorSchema.safeParse(error).data;
  const details =
    sdkError && (sdkError.details ?? DETAILS_BY_SDK_CODE[sdkError.code]);
  return new BackendError(details ?? { code: "unreachable" }, { cause: error });
}

/**
 * Rejects only with a `BackendError`. The timeout includes the token refresh,
 * and aborts nothing: the server may still apply a request that timed out.
 */
export async function sendRequest<Result>(
  startRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS
): Promise<Result> {
  try {
    return await pTimeout(startRequest(), {
      milliseconds: timeoutMs,
      message: new BackendError({ code: "timeout" }),
    });
  } catch (error) {
    throw convertToBackendError(error);
  }
}
