import type { Auth } from "firebase-admin/auth";
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  onCall,
} from "firebase-functions/https";
import type { z } from "zod";

import {
  type CallableName,
  callableRequestSchemas,
  type CallableResponses,
  type StaffRole,
} from "@gharsa/domain";

import { enforceLiveAccount } from "../account/deletionMarker";
import { findUser } from "../auth/findUser";
import type { FunctionDependencies } from "../dependencies";
import { MAX_FUNCTION_INSTANCES } from "../runtimeOptions";

import { createCallableError } from "./createCallableError";
import { enforceRateLimit, type RequestLimit } from "./enforceRateLimit";

export type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  Promise<CallableResponses[Name]>
>;

type ParsedInput<Name extends CallableName> = z.output<
  (typeof callableRequestSchemas)[Name]
>;

interface CallableDefinition<Name extends CallableName> {
  name: Name;
  access: "public" | "signedIn" | StaffRole;
  /** Admits a caller who has a deletion marker. */
  allowsDeletedCaller?: boolean;
  /** Applies to each caller. */
  limit: RequestLimit;
  options?: Pick<CallableOptions, "memory" | "concurrency" | "timeoutSeconds">;
  /** `callerId` is the uid, or the IP address where `access` is public. */
  handleRequest(
    input: ParsedInput<Name>,
    callerId: string
  ): Promise<CallableResponses[Name]>;
}

function getCallerUid({ auth }: CallableRequest): string {
  if (!auth) {
    throw createCallableError(
      { code: "unauthenticated" },
      "The request has no valid ID token."
    );
  }
  return auth.uid;
}

/** Reads the user record, because a token keeps a revoked role for an hour. */
async function enforceRole(
  auth: Auth,
  uid: string,
  role: StaffRole
): Promise<void> {
  const user = await findUser(auth, { uid });
  if (user?.customClaims?.role !== role || user.disabled) {
    throw createCallableError(
      { code: "forbidden" },
      `The caller does not have the role "${role}".`
    );
  }
}

function getCallerIpAddress({ rawRequest }: CallableRequest): string {
  // Google's front end appends the last entry. The client can forge the
  // earlier ones, and `rawRequest.ip` is the first.
  const forwardedFor = rawRequest.get("x-forwarded-for");
  return forwardedFor?.split(",").at(-1)?.trim() ?? "unknown";
}

export function parseInput(schema: z.ZodType, data: unknown): unknown {
  const result = schema.safeParse(data);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join(".") || "data";
  throw createCallableError(
    { code: "invalidInput", field },
    `Invalid ${field}: ${issue?.message}`
  );
}

/** Checks the caller, the input and the rate limit before the handler runs. */
export function defineCallable<Name extends CallableName>(
  { auth, firestore, getCurrentTime }: FunctionDependencies,
  {
    name,
    access,
    allowsDeletedCaller = false,
    limit,
    options,
    handleRequest,
  }: CallableDefinition<Name>
): Callable<Name> {
  return onCall(
    { maxInstances: MAX_FUNCTION_INSTANCES, ...options },
    async (request) => {
      const callerId =
        access === "public"
          ? getCallerIpAddress(request)
          : getCallerUid(request);
      if (access !== "public" && !allowsDeletedCaller) {
        await enforceLiveAccount({ firestore, uid: callerId });
      }
      if (access !== "public" && access !== "signedIn") {
        await enforceRole(auth, callerId, access);
      }
      // TypeScript cannot relate a schema chosen by `name` to its output.
      const input = parseInput(
        callableRequestSchemas[name],
        request.data
      ) as ParsedInput<Name>;
      await enforceRateLimit(firestore, {
        callableName: name,
        callerId,
        limit,
        now: getCurrentTime(),
      });
      return handleRequest(input, callerId);
    }
  );
}
