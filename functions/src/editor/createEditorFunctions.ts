import { type EditorResponses, HOUR_MS } from "@gharsa/domain";

import { type Callable, defineCallable } from "../callables/defineCallable";
import type { FunctionDependencies } from "../dependencies";

import { saveBadge } from "./saveBadge";
import { saveCatalogPlant } from "./saveCatalogPlant";
import { saveDailyTip } from "./saveDailyTip";

const EDITOR_ACCESS = {
  access: "editor",
  limit: { maxRequests: 600, windowMs: HOUR_MS },
} as const;

type EditorFunctions = { [Name in keyof EditorResponses]: Callable<Name> };

export function createEditorFunctions(
  dependencies: FunctionDependencies
): EditorFunctions {
  const { firestore } = dependencies;

  return {
    saveCatalogPlant: defineCallable(dependencies, {
      name: "saveCatalogPlant",
      ...EDITOR_ACCESS,
      handleRequest: (request, uid) =>
        saveCatalogPlant(firestore, request, uid),
    }),

    saveDailyTip: defineCallable(dependencies, {
      name: "saveDailyTip",
      ...EDITOR_ACCESS,
      handleRequest: (request) => saveDailyTip(firestore, request),
    }),

    saveBadge: defineCallable(dependencies, {
      name: "saveBadge",
      ...EDITOR_ACCESS,
      handleRequest: (request) => saveBadge(firestore, request),
    }),
  };
}
