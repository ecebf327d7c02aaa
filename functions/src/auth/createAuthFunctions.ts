import { randomInt } from "node:crypto";

import * as logger from "firebase-functions/logger";

import { SECOND_MS, SIGN_IN_CODE_DIGITS } from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import { type Callable, defineCallable } from "../callables/defineCallable";
import { IP_ADDRESS_LIMIT } from "../callables/enforceRateLimit";
import type { FunctionDependencies } from "../dependencies";

import { buildSignInMail } from "./buildSignInMail";
import { findOrCreateUser } from "./findOrCreateUser";
import {
  activateCode,
  consumeCode,
  releaseSend,
  reserveSend,
} from "./signInCodes";

interface AuthFunctions {
  requestCode: Callable<"requestCode">;
  verifyCode: Callable<"verifyCode">;
}

function createRandomCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(
    SIGN_IN_CODE_DIGITS,
    "0"
  );
}

function logMailError(error: unknown): void {
  // The error's message can quote the recipient's address.
  const { code, responseCode } = error as Record<string, unknown>;
  logger.error("Sending a sign-in mail failed", { code, responseCode });
}

export function createAuthFunctions(
  dependencies: FunctionDependencies
): AuthFunctions {
  const { auth, mailer, getCurrentTime } = dependencies;

  return {
    // It never reads Auth, so neither its answer nor its duration reveals
    // whether the address has an account.
    requestCode: defineCallable(dependencies, {
      name: "requestCode",
      access: "public",
      limit: IP_ADDRESS_LIMIT,
      async handleRequest({ email, language }) {
        const send = { email, sendTime: getCurrentTime() };
        const resendAfterMs = await reserveSend(dependencies, send);
        const code = createRandomCode();
        try {
          await mailer.sendMail(buildSignInMail({ email, code, language }));
        } catch (error) {
          logMailError(error);
          await releaseSend(dependencies, send);
          throw createCallableError(
            { code: "mailUnavailable" },
            "The mail server did not accept the message."
          );
        }
        // Only a counted mail may reset the attempts.
        await activateCode(dependencies, { email, code });
        return { resendAfterSeconds: Math.ceil(resendAfterMs / SECOND_MS) };
      },
    }),

    verifyCode: defineCallable(dependencies, {
      name: "verifyCode",
      access: "public",
      limit: IP_ADDRESS_LIMIT,
      async handleRequest({ email, code }) {
        await consumeCode(dependencies, { email, code });
        const user = await findOrCreateUser(auth, email);
        if (user.disabled) {
          throw createCallableError(
            { code: "accountDisabled" },
            "The account is disabled."
          );
        }
        return { token: await auth.createCustomToken(user.uid) };
      },
    }),
  };
}
