import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Transaction,
} from "firebase-admin/firestore";

import {
  type AchievementState,
  achievementStateSchema,
  type BadgeProgress,
  badgeSchema,
  COLLECTION_PATHS,
  findReachedBadges,
  getAchievementStatePath,
  getPublicProfilePath,
  getUserCollectionPath,
  getUserPath,
  getWeeklyScoresPath,
  type PointsByWeek,
} from "@gharsa/domain";

import { isAccountDeleted } from "../account/deletionMarker";
import type { FunctionDependencies } from "../dependencies";
import { getPublicIdentity } from "../profile/publicIdentity";

export type LedgerDependencies = Pick<
  FunctionDependencies,
  "firestore" | "getCurrentTime"
>;

/** One user's achievements, inside a transaction. */
export interface Ledger {
  firestore: Firestore;
  transaction: Transaction;
  now: number;
  uid: string;
  /** The private `users/{uid}` document. */
  user: DocumentSnapshot;
  state: AchievementState;
}

/** What one cause is worth now. An empty `pointsByWeek` reverses it. */
export interface PointEvent {
  cause: "care" | "posts" | "challenge";
  /** The date, post id or challenge id. */
  causeId: string;
  pointsByWeek: PointsByWeek;
}

interface PointChange extends PointEvent {
  stored: DocumentSnapshot;
  /** The weeks whose score changes, and by how much. */
  deltas: [weekStart: string, points: number][];
}

/** Does nothing for a deleted account. */
export function runLedgerTransaction(
  { firestore, getCurrentTime }: LedgerDependencies,
  uid: string,
  updateLedger: (ledger: Ledger) => Promise<void>
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [isDeleted, user, storedState] = await Promise.all([
      isAccountDeleted({ firestore, uid }, transaction),
      transaction.get(firestore.doc(getUserPath(uid))),
      transaction.get(firestore.doc(getAchievementStatePath(uid))),
    ]);
    if (isDeleted) return;

    const state = achievementStateSchema.parse(storedState.data() ?? {});
    const now = getCurrentTime();
    await updateLedger({ firestore, transaction, now, uid, user, state });
  });
}

export function mergePublicProfile(
  { firestore, transaction, uid }: Ledger,
  fields: object
): void {
  const profileRef = firestore.doc(getPublicProfilePath(uid));
  transaction.set(profileRef, fields, { merge: true });
}

export function mergeAchievementState(
  { firestore, transaction, uid }: Ledger,
  fields: Partial<AchievementState>
): void {
  const stateRef = firestore.doc(getAchievementStatePath(uid));
  transaction.set(stateRef, fields, { merge: true });
}

async function readPointChange(
  { firestore, transaction, uid }: Ledger,
  event: PointEvent
): Promise<PointChange> {
  const stored = await transaction.get(
    firestore
      .collection(getUserCollectionPath(uid, "pointEvents"))
      .doc(`${event.cause}_${event.causeId}`)
  );
  const storedPoints: PointsByWeek = stored.get("pointsByWeek") ?? {};
  const deltas = Object.keys({ ...storedPoints, ...event.pointsByWeek })
    .map((weekStart): [string, number] => [
      weekStart,
      (event.pointsByWeek[weekStart] ?? 0) - (storedPoints[weekStart] ?? 0),
    ])
    .filter(([, points]) => points !== 0);
  return { ...event, stored, deltas };
}

function hasPoints({ pointsByWeek }: PointEvent): boolean {
  return Object.keys(pointsByWeek).length > 0;
}

function writePointChanges(ledger: Ledger, changes: PointChange[]): void {
  const { firestore, transaction, uid, user } = ledger;
  const deltasByWeek = new Map<string, number>();
  let totalDelta = 0;

  for (const change of changes) {
    const { stored, deltas, ...event } = change;
    if (hasPoints(change)) transaction.set(stored.ref, event);
    else transaction.delete(stored.ref);

    for (const [weekStart, points] of deltas) {
      deltasByWeek.set(weekStart, (deltasByWeek.get(weekStart) ?? 0) + points);
      totalDelta += points;
    }
  }
  for (const [weekStart, delta] of deltasByWeek) {
    transaction.set(
      firestore.collection(getWeeklyScoresPath(weekStart)).doc(uid),
      {
        ...getPublicIdentity(user),
        userId: uid,
        points: FieldValue.increment(delta),
      },
      { merge: true }
    );
  }
  if (totalDelta !== 0) {
    mergePublicProfile(ledger, { points: FieldValue.increment(totalDelta) });
  }
}

async function awardBadges(
  ledger: Ledger,
  progress: BadgeProgress
): Promise<void> {
  const { firestore, transaction, uid, now } = ledger;
  const userBadges = firestore.collection(getUserCollectionPath(uid, "badges"));
  const [definitions, earnedBadges] = await Promise.all([
    // Outside the transaction, which would lock what every user reads.
    firestore.collection(COLLECTION_PATHS.badges).get(),
    transaction.get(userBadges),
  ]);
  const badges = definitions.docs.map((definition) =>
    badgeSchema.parse({ ...definition.data(), id: definition.id })
  );
  const newBadgeIds = findReachedBadges(badges, progress)
    .map(({ id }) => id)
    .filter((id) => !earnedBadges.docs.some((earned) => earned.id === id));
  if (newBadgeIds.length === 0) return;

  for (const id of newBadgeIds) {
    transaction.set(userBadges.doc(id), { earnedAt: now, isCelebrated: false });
  }
  mergePublicProfile(ledger, {
    badgeIds: FieldValue.arrayUnion(...newBadgeIds),
  });
}

/**
 * Replaces the stored `events`, moves the totals by the difference and awards
 * badges. It reads and then writes, so call it after the transaction's other
 * reads and before its other writes.
 */
export async function recordPointEvents(
  ledger: Ledger,
  events: PointEvent[],
  careProgress?: Pick<BadgeProgress, "streak" | "logs" | "harvests">
): Promise<void> {
  const changes = (
    await Promise.all(events.map((event) => readPointChange(ledger, event)))
  ).filter(({ deltas }) => deltas.length > 0);

  const progress = { ...ledger.state.progress, ...careProgress };
  for (const change of changes) {
    if (change.cause !== "care") {
      progress[change.cause] +=
        Number(hasPoints(change)) - Number(change.stored.exists);
    }
  }

  await awardBadges(ledger, progress);
  writePointChanges(ledger, changes);
  mergeAchievementState(ledger, { progress });
}
