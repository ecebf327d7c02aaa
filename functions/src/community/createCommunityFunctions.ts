import { type CommunityResponses, HOUR_MS } from "@gharsa/domain";

import { type Callable, defineCallable } from "../callables/defineCallable";
import type { FunctionDependencies } from "../dependencies";

import { createComment } from "./createComment";
import {
  type CommunityTriggers,
  createCommunityTriggers,
} from "./createCommunityTriggers";
import { createPost } from "./createPost";
import { createReport } from "./createReport";
import { deleteOwnComment, deleteOwnPost } from "./deleteContent";
import { acceptCommunityRules } from "./membership";
import { resolveReports, setSuspension } from "./moderatorActions";
import type { RequestContext } from "./types";

type CommunityCallableName = keyof CommunityResponses;
type CommunityCallables = { [Name in CommunityCallableName]: Callable<Name> };
type Definition<Name extends CommunityCallableName> = Parameters<
  typeof defineCallable<Name>
>[1];

const MAX_REQUESTS_PER_HOUR: Record<CommunityCallableName, number> = {
  acceptCommunityRules: 20,
  createPost: 60,
  deletePost: 120,
  createComment: 60,
  deleteComment: 120,
  createReport: 30,
  resolveReports: 600,
  setSuspension: 120,
};

export function createCommunityFunctions(
  dependencies: FunctionDependencies
): CommunityCallables & CommunityTriggers {
  const { firestore, getCurrentTime } = dependencies;

  function defineCommand<Name extends CommunityCallableName>(
    name: Name,
    access: "signedIn" | "moderator",
    runCommand: (
      input: Parameters<Definition<Name>["handleRequest"]>[0],
      context: RequestContext
    ) => Promise<void>
  ): Callable<Name> {
    return defineCallable(dependencies, {
      name,
      access,
      limit: {
        maxRequests: MAX_REQUESTS_PER_HOUR[name],
        windowMs: HOUR_MS,
      },
      async handleRequest(input, uid) {
        await runCommand(input, { firestore, uid, now: getCurrentTime() });
        return null;
      },
    });
  }

  return {
    ...createCommunityTriggers(firestore),
    acceptCommunityRules: defineCommand(
      "acceptCommunityRules",
      "signedIn",
      acceptCommunityRules
    ),
    createPost: defineCommand("createPost", "signedIn", createPost),
    deletePost: defineCommand("deletePost", "signedIn", deleteOwnPost),
    createComment: defineCommand("createComment", "signedIn", createComment),
    deleteComment: defineCommand("deleteComment", "signedIn", deleteOwnComment),
    createReport: defineCommand("createReport", "signedIn", createReport),
    resolveReports: defineCommand(
      "resolveReports",
      "moderator",
      resolveReports
    ),
    setSuspension: defineCommand("setSuspension", "moderator", setSuspension),
  };
}
