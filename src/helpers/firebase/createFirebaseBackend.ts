import { type Functions, httpsCallable } from "firebase/functions";

import type {
  CallableInput,
  CallableName,
  CallableResponses,
} from "@gharsa/domain";

import { createAccountRemote } from "./createAccountRemote";
import { createAchievementsRemote } from "./createAchievementsRemote";
import { createAssistantRemote } from "./createAssistantRemote";
import { createAuthClient } from "./createAuthClient";
import { createCommunityRemote } from "./createCommunityRemote";
import type { FirebaseClient } from "./createFirebaseClient";
import { createGardenRemote } from "./createGardenRemote";
import { createShopRemote } from "./createShopRemote";
import { fetchDocumentPage } from "./fetchDocumentPage";
import { sendRequest } from "./sendRequest";
import type { Backend } from "./types";

const ASSISTANT_TIMEOUT_MS = 30_000;

/** The callables that need longer than the default request timeout. */
const CALLABLE_TIMEOUTS_MS: Partial<Record<CallableName, number>> = {
  assistantAsk: ASSISTANT_TIMEOUT_MS,
  deleteUserAccount: 60_000,
  diagnosePlant: ASSISTANT_TIMEOUT_MS,
  identifyPlant: ASSISTANT_TIMEOUT_MS,
  uploadMedia: 120_000,
};

async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  input: CallableInput<Name>
): Promise<CallableResponses[Name]> {
  const timeoutMs = CALLABLE_TIMEOUTS_MS[name];
  const invokeCallable = httpsCallable<
    CallableInput<Name>,
    CallableResponses[Name]
  >(functions, name, { timeout: timeoutMs });
  const { data } = await sendRequest(() => invokeCallable(input), timeoutMs);
  return data;
}

export function createFirebaseBackend(client: FirebaseClient): Backend {
  return {
    auth: createAuthClient(client.auth),
    callFunction: (name, input) => callFunction(client.functions, name, input),
    catalogRemote: {
      fetchPage: (collection, cursor, pageSize) =>
        sendRequest(() =>
          fetchDocumentPage(client.firestore, collection, cursor, pageSize)
        ),
    },
    accountRemote: createAccountRemote(client),
    achievementsRemote: createAchievementsRemote(client),
    assistantRemote: createAssistantRemote(client),
    communityRemote: createCommunityRemote(client),
    shopRemote: createShopRemote(client),
    createGardenRemote: (uid) => createGardenRemote(client, uid),
  };
}
