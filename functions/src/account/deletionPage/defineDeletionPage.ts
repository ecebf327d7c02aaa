import { createHash } from "node:crypto";

import {
  type HttpsFunction,
  onRequest,
  type Request,
} from "firebase-functions/https";

import { type Language, languageSchema } from "@gharsa/domain";

import type { FunctionDependencies } from "../../dependencies";
import { MAX_FUNCTION_INSTANCES } from "../../runtimeOptions";
import { DELETION_TIMEOUT_SECONDS } from "../accountDeletion";

import { PAGE_SCRIPT, type PageState, renderPage } from "./renderPage";
import { submitForm } from "./submitForm";

const SCRIPT_HASH = createHash("sha256").update(PAGE_SCRIPT).digest("base64");
const INITIAL_STATE: PageState = { step: "email", email: "" };
const PAGE_HEADERS = {
  "Cache-Control": "no-store",
  "Content-Security-Policy": `default-src 'none'; script-src 'sha256-${SCRIPT_HASH}'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'`,
};

function getPageLanguage(request: Request): Language {
  return languageSchema
    .catch("en")
    .parse(request.query.language ?? request.acceptsLanguages("en", "ar"));
}

/** Deletes an account without the app, as Google Play requires. */
export function defineDeletionPage(
  dependencies: FunctionDependencies
): HttpsFunction {
  return onRequest(
    {
      maxInstances: MAX_FUNCTION_INSTANCES,
      timeoutSeconds: DELETION_TIMEOUT_SECONDS,
    },
    async (request, response) => {
      const language = getPageLanguage(request);
      const state =
        request.method === "POST"
          ? await submitForm(dependencies, request, language)
          : INITIAL_STATE;
      response.set(PAGE_HEADERS).send(renderPage(language, state));
    }
  );
}
