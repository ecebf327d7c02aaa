import * as logger from "firebase-functions/logger";
import {
  onSchedule,
  type ScheduleFunction,
} from "firebase-functions/scheduler";

import { HOUR_MS } from "@gharsa/domain";

import { type Callable, defineCallable } from "../callables/defineCallable";
import { IP_ADDRESS_LIMIT } from "../callables/enforceRateLimit";
import type { FunctionDependencies } from "../dependencies";
import { SCHEDULED_FUNCTION_OPTIONS } from "../runtimeOptions";

import {
  DELETION_TIMEOUT_SECONDS,
  eraseAccount,
  sweepDeletedAccounts,
  writeDeletionMarker,
} from "./accountDeletion";
import { isAccountDeleted } from "./deletionMarker";

interface AccountFunctions {
  deleteUserAccount: Callable<"deleteUserAccount">;
  getDeletionStatus: Callable<"getDeletionStatus">;
  finishAccountDeletions: ScheduleFunction;
}

export function createAccountFunctions(
  dependencies: FunctionDependencies
): AccountFunctions {
  const { firestore } = dependencies;

  return {
    deleteUserAccount: defineCallable(dependencies, {
      name: "deleteUserAccount",
      access: "signedIn",
      allowsDeletedCaller: true,
      limit: { maxRequests: 20, windowMs: HOUR_MS },
      options: { timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      async handleRequest(_input, uid) {
        await writeDeletionMarker(dependencies, uid);
        await eraseAccount(dependencies, uid);
        return null;
      },
    }),

    // Public, because a deleted user's phone has no ID token. A live uid and an
    // unknown one get the same answer.
    getDeletionStatus: defineCallable(dependencies, {
      name: "getDeletionStatus",
      access: "public",
      limit: IP_ADDRESS_LIMIT,
      async handleRequest({ uid }) {
        return { isDeleted: await isAccountDeleted({ firestore, uid }) };
      },
    }),

    finishAccountDeletions: onSchedule(
      { ...SCHEDULED_FUNCTION_OPTIONS, schedule: "every 30 minutes" },
      async () => {
        const accountCount = await sweepDeletedAccounts(dependencies);
        logger.info("Swept deleted accounts", { accountCount });
      }
    ),
  };
}
