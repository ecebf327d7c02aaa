import {
  type CallableRequest,
  HttpsError,
  type Request,
} from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { z } from "zod";

import {
  type CallableErrorDetails,
  callableRequestSchemas,
  type Language,
} from "@gharsa/domain";

import { createAuthFunctions } from "../../auth/createAuthFunctions";
import { findUser } from "../../auth/findUser";
import type { FunctionDependencies } from "../../dependencies";
import { eraseAccount, writeDeletionMarker } from "../accountDeletion";

import { PAGE_TEXT, type PageErrorCode } from "./pageText";
import type { PageState } from "./renderPage";

/** The form has a `code` from its second step on. */
const formSchema = z
  .object({ email: z.string(), code: z.string().optional() })
  .catch({ email: "" });

/** After these errors, the last code that was mailed can still be entered. */
const CODE_STEP_ERRORS: PageErrorCode[] = [
  "codeInvalid",
  "codeWrong",
  "rateLimited",
];

function createCallableRequest<Data>(
  rawRequest: Request,
  data: Data
): CallableRequest<Data> {
  return { rawRequest, data, acceptsStreaming: false };
}

async function deleteVerifiedAccount(
  dependencies: FunctionDependencies,
  request: CallableRequest<{ email: string; code: string }>
): Promise<"deleted" | "noAccount"> {
  const { auth } = dependencies;
  const { email } = request.data;
  const hadAccount = (await findUser(auth, { email })) !== undefined;

  // `verifyCode` creates the account of a new address, which is erased too.
  await createAuthFunctions(dependencies).verifyCode.run(request);
  const { uid } = await auth.getUserByEmail(email);
  await writeDeletionMarker(dependencies, uid);
  await eraseAccount(dependencies, uid);
  return hadAccount ? "deleted" : "noAccount";
}

function isPageErrorCode(code: string): code is PageErrorCode {
  return code in PAGE_TEXT.en.errors;
}

function getPageErrorCode(error: unknown): PageErrorCode {
  if (error instanceof HttpsError) {
    const { code } = error.details as CallableErrorDetails;
    // `submitForm` has validated the other field.
    if (code === "invalidInput") return "codeInvalid";
    if (isPageErrorCode(code)) return code;
  }
  logger.error("The deletion page failed", { error: String(error) });
  return "unknown";
}

/** Runs the sign-in callables, so their validation and rate limits apply. */
export async function submitForm(
  dependencies: FunctionDependencies,
  request: Request,
  language: Language
): Promise<PageState> {
  const { email: typedEmail, code } = formSchema.parse(request.body);
  const { data: email } =
    callableRequestSchemas.verifyCode.shape.email.safeParse(typedEmail);
  if (!email) {
    return { step: "email", email: typedEmail, errorCode: "emailInvalid" };
  }

  try {
    if (code === undefined) {
      await createAuthFunctions(dependencies).requestCode.run(
        createCallableRequest(request, { email, language })
      );
      return { step: "code", email };
    }
    const step = await deleteVerifiedAccount(
      dependencies,
      createCallableRequest(request, { email, code })
    );
    return { step, email };
  } catch (error) {
    const errorCode = getPageErrorCode(error);
    const step = CODE_STEP_ERRORS.includes(errorCode) ? "code" : "email";
    return { step, email, errorCode };
  }
}
