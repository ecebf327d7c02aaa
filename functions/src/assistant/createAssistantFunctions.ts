import { catalogPlants, gardeningTopics, plantProblems } from "@gharsa/content";
import {
  type AssistantResponses,
  type CatalogPlant,
  HOUR_MS,
  UTC_DAY_MS,
} from "@gharsa/domain";

import { type Callable, defineCallable } from "../callables/defineCallable";
import type { FunctionDependencies } from "../dependencies";
import { PHOTO_FUNCTION_OPTIONS } from "../runtimeOptions";

import { createBuiltInAssistant } from "./builtIn";
import { createAskReply } from "./createAskReply";
import { createCatalogCache } from "./createCatalogCache";
import { createDiagnoseReply } from "./createDiagnoseReply";
import { createIdentifyReply } from "./createIdentifyReply";
import { readQuota } from "./messageQuota";
import { copyMessagePhoto } from "./messageStorage";
import { getModelAccess, saveConsent } from "./modelAccess";
import { processMessage } from "./processMessage";
import type { AssistantContext, IndexedContent } from "./types";

/** Bounds the retries and refunded failures, which the quota does not count. */
const ATTEMPT_LIMIT = { maxRequests: 200, windowMs: UTC_DAY_MS };
const STATUS_LIMIT = { maxRequests: 600, windowMs: HOUR_MS };

type AssistantFunctions = {
  [Name in keyof AssistantResponses]: Callable<Name>;
};

function indexContent(plants: CatalogPlant[]): IndexedContent {
  return {
    plants: plants.filter(({ published }) => published),
    problems: plantProblems,
    builtInAssistant: createBuiltInAssistant({
      plants,
      problems: plantProblems,
      topics: gardeningTopics,
    }),
  };
}

export function createAssistantFunctions(
  dependencies: FunctionDependencies
): AssistantFunctions {
  const loadContent = createCatalogCache({
    ...dependencies,
    bundledPlants: catalogPlants,
    buildValue: indexContent,
  });

  function createContext(uid: string): AssistantContext {
    return {
      ...dependencies,
      uid,
      now: dependencies.getCurrentTime(),
      loadContent,
    };
  }

  return {
    assistantAsk: defineCallable(dependencies, {
      name: "assistantAsk",
      access: "signedIn",
      limit: ATTEMPT_LIMIT,
      options: { memory: "512MiB" },
      handleRequest: (request, uid) =>
        processMessage(createContext(uid), {
          mode: "ask",
          request,
          createReply: createAskReply,
        }),
    }),

    identifyPlant: defineCallable(dependencies, {
      name: "identifyPlant",
      access: "signedIn",
      limit: ATTEMPT_LIMIT,
      options: PHOTO_FUNCTION_OPTIONS,
      handleRequest: (request, uid) =>
        processMessage(createContext(uid), {
          mode: "identify",
          request,
          createReply: createIdentifyReply,
        }),
    }),

    diagnosePlant: defineCallable(dependencies, {
      name: "diagnosePlant",
      access: "signedIn",
      limit: ATTEMPT_LIMIT,
      options: PHOTO_FUNCTION_OPTIONS,
      handleRequest: (request, uid) =>
        processMessage(createContext(uid), {
          mode: "diagnose",
          request,
          createReply: createDiagnoseReply,
        }),
    }),

    getAssistantStatus: defineCallable(dependencies, {
      name: "getAssistantStatus",
      access: "signedIn",
      limit: STATUS_LIMIT,
      async handleRequest(_request, uid) {
        const context = createContext(uid);
        const [{ status }, quota] = await Promise.all([
          getModelAccess(context),
          readQuota(context),
        ]);
        return { modelStatus: status, quota };
      },
    }),

    setAssistantConsent: defineCallable(dependencies, {
      name: "setAssistantConsent",
      access: "signedIn",
      limit: STATUS_LIMIT,
      async handleRequest({ isGranted }, uid) {
        await saveConsent(createContext(uid), isGranted);
        return null;
      },
    }),

    copyAssistantPhoto: defineCallable(dependencies, {
      name: "copyAssistantPhoto",
      access: "signedIn",
      limit: ATTEMPT_LIMIT,
      async handleRequest({ messageId }, uid) {
        return { url: await copyMessagePhoto(createContext(uid), messageId) };
      },
    }),
  };
}
