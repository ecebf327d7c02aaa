import * as logger from "firebase-functions/logger";

import {
  type CalendarDate,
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

/** With a null `earliestDueDate`, `checkPublicStreaks` decides the open gap. */
export function writePublicStreak(
  ledger: Ledger,
  careDays: CareDay[],
  earliestDueDate: CalendarDate | null
): void {
  const timeZone = resolveTimeZone(ledger.user.get("timeZone"));
  const { streakDays, streakCheckDate } = computePublicStreak({
    careDays,
    today: getLocalDate(ledger.now, timeZone),
    earliestDueDate,
  });
  mergePublicProfile(ledger, { streakDays });
  mergeAchievementState(ledger, { streakCheckDate });
}

async function checkPublicStreak(ledger: Ledger): Promise<void> {
  const [careDays, earliestDueDate] = await Promise.all([
    readCareDays(ledger),
    readEarliestDueDate(ledger.user, ledger.now),
  ]);
  writePublicStreak(ledger, careDays, earliestDueDate);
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
