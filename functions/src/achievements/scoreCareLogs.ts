import type {
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
} from "firebase-admin/firestore";

import {
  type CalendarDate,
  computeLongestStreak,
  type CountedCareDay,
  getLocalDate,
  getUserCollectionPath,
  isCountableDate,
  isRetractedLog,
  type ReceivedCareLog,
  resolveTimeZone,
  scoreCareDate,
} from "@gharsa/domain";

import { findUser } from "../auth/findUser";
import type { FunctionDependencies } from "../dependencies";

import { readCareDays, writeCareDays } from "./careDays";
import { type Ledger, recordPointEvents, runLedgerTransaction } from "./ledger";
import { updatePublicStreak } from "./publicStreak";

function parseReceivedLog(log: QueryDocumentSnapshot): ReceivedCareLog {
  return {
    id: log.id,
    type: log.get("type"),
    at: log.get("at"),
    localDate: log.get("localDate"),
    earliestDueDate: log.get("earliestDueDate"),
    deletionReason: log.get("deletionReason") ?? null,
    // Unlike the `createdAt` field, this survives in a tombstone.
    receivedAt: log.createTime.toMillis(),
    updatedAt: log.get("updatedAt").toMillis(),
  };
}

/** A log that was rewritten since belongs to its later commit. */
function queryCommitLogs(log: DocumentSnapshot): Query {
  return log.ref.parent.where("updatedAt", "==", log.get("updatedAt"));
}

/** Only the lowest id's event scores a commit, so it runs one transaction. */
async function isFirstOfCommit(log: DocumentSnapshot): Promise<boolean> {
  const { docs } = await queryCommitLogs(log).limit(1).get();
  return docs.every(({ id }) => id >= log.id);
}

/** The dates whose score the commit of `log` can have changed. */
async function readCommitDates(log: DocumentSnapshot): Promise<CalendarDate[]> {
  const { docs } = await queryCommitLogs(log).get();
  return docs
    .map(parseReceivedLog)
    .filter(
      (changedLog) =>
        isRetractedLog(changedLog) ||
        isCountableDate(changedLog.localDate, changedLog.updatedAt)
    )
    .map(({ localDate }) => localDate);
}

async function readLogsOfDate(
  { firestore, transaction, uid }: Ledger,
  date: CalendarDate
): Promise<ReceivedCareLog[]> {
  const { docs } = await transaction.get(
    firestore
      .collection(getUserCollectionPath(uid, "careLogs"))
      .where("localDate", "==", date)
  );
  return docs.map(parseReceivedLog);
}

function sumCounts(
  careDays: CountedCareDay[],
  field: "logCount" | "harvestCount"
): number {
  return careDays.reduce((total, careDay) => total + careDay[field], 0);
}

/** Scores from the stored logs, so a repeated or reordered call is harmless. */
async function rescoreDates(
  ledger: Ledger,
  dates: CalendarDate[],
  accountCreatedAt: number
): Promise<void> {
  const accountCreationDate = getLocalDate(
    accountCreatedAt,
    resolveTimeZone(ledger.user.get("timeZone"))
  );
  const scores = await Promise.all(
    dates.map(async (date) => ({
      date,
      ...scoreCareDate(await readLogsOfDate(ledger, date), accountCreationDate),
    }))
  );
  const careDays = [
    ...(await readCareDays(ledger)).filter(({ date }) => !dates.includes(date)),
    ...scores.flatMap(({ careDay }) => careDay ?? []),
  ];

  await recordPointEvents(
    ledger,
    scores.map(({ date, pointsByWeek }) => ({
      cause: "care",
      causeId: date,
      pointsByWeek,
    })),
    {
      streak: computeLongestStreak(careDays),
      logs: sumCounts(careDays, "logCount"),
      harvests: sumCounts(careDays, "harvestCount"),
    }
  );
  writeCareDays(ledger, careDays, dates);
  await updatePublicStreak(ledger, careDays);
}

/** Updates the points, streak and badges after a write of one care log. */
export async function scoreCareLogWrite(
  dependencies: FunctionDependencies,
  uid: string,
  { before, after }: { before: DocumentSnapshot; after: DocumentSnapshot }
): Promise<void> {
  // Only account deletion removes a log.
  if (!after.exists) return;

  const dates = (await isFirstOfCommit(after))
    ? await readCommitDates(after)
    : [];
  if (before.exists && before.get("localDate") !== after.get("localDate")) {
    dates.push(before.get("localDate"));
  }
  if (dates.length === 0) return;

  const account = await findUser(dependencies.auth, { uid });
  if (!account) return;

  const accountCreatedAt = Date.parse(account.metadata.creationTime);
  await runLedgerTransaction(dependencies, uid, (ledger) =>
    rescoreDates(ledger, [...new Set(dates)], accountCreatedAt)
  );
}
