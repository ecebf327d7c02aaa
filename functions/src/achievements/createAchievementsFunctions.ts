import { onDocumentWritten } from "firebase-functions/firestore";
import * as logger from "firebase-functions/logger";
import {
  onSchedule,
  type ScheduleFunction,
} from "firebase-functions/scheduler";

import {
  type AchievementsResponses,
  getUserCollectionPath,
  HOUR_MS,
} from "@gharsa/domain";

import { type Callable, defineCallable } from "../callables/defineCallable";
import type { FunctionDependencies } from "../dependencies";
import { SCHEDULED_FUNCTION_OPTIONS, TRIGGER_OPTIONS } from "../runtimeOptions";

import { deleteChallenge, saveChallenge } from "./challengeEditing";
import { joinChallenge, leaveChallenge } from "./challenges";
import { runLedgerTransaction } from "./ledger";
import { checkPublicStreaks } from "./publicStreak";
import { scorePostWrite } from "./scorePost";

const REQUEST_LIMIT = { maxRequests: 60, windowMs: HOUR_MS };

type AchievementsFunctions = {
  [Name in keyof AchievementsResponses]: Callable<Name>;
} & { scorePost: unknown; checkStreaks: ScheduleFunction };

/** Care logs and profile edits reach this area through the garden's triggers. */
export function createAchievementsFunctions(
  dependencies: FunctionDependencies
): AchievementsFunctions {
  const { firestore, getCurrentTime } = dependencies;

  return {
    joinChallenge: defineCallable(dependencies, {
      name: "joinChallenge",
      access: "signedIn",
      limit: REQUEST_LIMIT,
      async handleRequest({ challengeId }, uid) {
        await runLedgerTransaction(dependencies, uid, (ledger) =>
          joinChallenge(ledger, challengeId)
        );
        return null;
      },
    }),

    leaveChallenge: defineCallable(dependencies, {
      name: "leaveChallenge",
      access: "signedIn",
      limit: REQUEST_LIMIT,
      async handleRequest({ challengeId }, uid) {
        await runLedgerTransaction(dependencies, uid, (ledger) =>
          leaveChallenge(ledger, challengeId)
        );
        return null;
      },
    }),

    saveChallenge: defineCallable(dependencies, {
      name: "saveChallenge",
      access: "moderator",
      limit: REQUEST_LIMIT,
      async handleRequest(challenge, uid) {
        await saveChallenge(challenge, {
          firestore,
          uid,
          now: getCurrentTime(),
        });
        return null;
      },
    }),

    deleteChallenge: defineCallable(dependencies, {
      name: "deleteChallenge",
      access: "moderator",
      limit: REQUEST_LIMIT,
      async handleRequest({ challengeId }, uid) {
        await deleteChallenge(challengeId, {
          firestore,
          uid,
          now: getCurrentTime(),
        });
        return null;
      },
    }),

    markBadgeCelebrated: defineCallable(dependencies, {
      name: "markBadgeCelebrated",
      access: "signedIn",
      limit: REQUEST_LIMIT,
      async handleRequest({ badgeId }, uid) {
        const badge = await firestore
          .collection(getUserCollectionPath(uid, "badges"))
          .doc(badgeId)
          .get();
        if (badge.exists) await badge.ref.update({ isCelebrated: true });
        return null;
      },
    }),

    scorePost: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "posts/{postId}" },
      ({ data }) => data && scorePostWrite(dependencies, data)
    ),

    checkStreaks: onSchedule(
      { ...SCHEDULED_FUNCTION_OPTIONS, schedule: "30 0,12 * * *" },
      async () => {
        const streakCount = await checkPublicStreaks(dependencies);
        logger.info("Checked public streaks", { streakCount });
      }
    ),
  };
}
