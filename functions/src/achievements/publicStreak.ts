import * as logger from "firebase-functions/logger";

import {
  addDays,
  type CareDay,
  computePublicStreak,
  getLocalDate,
  getUtcDate,
  resolveTimeZone,
} from "@gharsa/domain";

import { readCareDays } from "./careDays";
import {
  type Ledger,
  type LedgerDependencies,
  mergeAchievementState,
  mergePublicProfile,
  runLedgerTransaction,
} from "./ledger";
import { readEarliestDueDate } from "./readEarliestDueDate";

const PARALLEL_CHECK_COUNT = 10;

export async function updatePublicStreak(
  ledger: Ledger,
  careDays: CareDay[]
): Promise<void> {
  const { user, now } = ledger;
  const today = getLocalDate(now, resolveTimeZone(user.get("timeZone")));
  // The schedule costs a read per plant, and matters only after a day without care.
  const yesterday = addDays(today, -1);
  const hasRecentCare = careDays.some(({ date }) => date >= yesterday);
  const { streakDays, streakCheckDate } = computePublicStreak({
    careDays,
    today,
    earliestDueDate: hasRecentCare
      ? null
      : await readEarliestDueDate(user, now),
  });
  mergePublicProfile(ledger, { streakDays });
  mergeAchievementState(ledger, { streakCheckDate });
}

async function checkPublicStreak(ledger: Ledger): Promise<void> {
  await updatePublicStreak(ledger, await readCareDays(ledger));
}

/**
 * Recomputes the streaks of inactive users, for whom no care log trigger runs.
 * Returns the number of streaks checked.
 */
export async function checkPublicStreaks(
  dependencies: LedgerDependencies
): Promise<number> {
  const { docs } = await dependencies.firestore
    .collectionGroup("serverState")
    .where("streakCheckDate", "<=", getUtcDate(dependencies.getCurrentTime()))
    .select()
    .get();

  const uids = docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []);
  while (uids.length > 0) {
    await Promise.all(
      uids.splice(0, PARALLEL_CHECK_COUNT).map((uid) =>
        runLedgerTransaction(dependencies, uid, checkPublicStreak).catch(
          // One garden must not stop the others; the next run retries it.
          (error: unknown) =>
            logger.error("A streak check failed", { uid, error: String(error) })
        )
      )
    );
  }
  return docs.length;
}
