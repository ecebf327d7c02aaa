import type { DocumentSnapshot } from "firebase-admin/firestore";

import {
  type ChallengeEntry,
  COLLECTION_PATHS,
  getChallengeEntryPath,
  getChallengePhase,
  getWeekStart,
  POINTS_PER_POST,
  type PointsByWeek,
} from "@gharsa/domain";

import { readChallenge } from "./challenges";
import {
  type Ledger,
  type LedgerDependencies,
  type PointEvent,
  recordPointEvents,
  runLedgerTransaction,
} from "./ledger";

function getPostPoints(post: DocumentSnapshot, points: number): PointsByWeek {
  return { [getWeekStart(post.get("createdAt"))]: points };
}

/**
 * Awards the challenge to the user's first visible post inside its dates.
 * Returns null if nothing changes, so an edited challenge keeps its awards.
 */
async function planChallengeAward(
  { firestore, transaction, uid, now }: Ledger,
  challengeId: string
): Promise<{ event: PointEvent; entry?: ChallengeEntry } | null> {
  const [challenge, storedEntry, { docs: visiblePosts }] = await Promise.all([
    readChallenge(firestore, transaction, challengeId),
    transaction.get(firestore.doc(getChallengeEntryPath(challengeId, uid))),
    transaction.get(
      firestore
        .collection(COLLECTION_PATHS.posts)
        .where("userId", "==", uid)
        .where("challengeId", "==", challengeId)
        .where("hidden", "==", false)
    ),
  ]);
  const reversal: PointEvent = {
    cause: "challenge",
    causeId: challengeId,
    pointsByWeek: {},
  };
  if (!challenge) return { event: reversal };
  const awardedPostId: string | null = storedEntry.get("postId") ?? null;
  if (visiblePosts.some(({ id }) => id === awardedPostId)) return null;

  const [firstPost] = visiblePosts
    .filter(
      (post) => getChallengePhase(challenge, post.get("createdAt")) === "active"
    )
    .sort((first, second) => first.get("createdAt") - second.get("createdAt"));
  if (!firstPost && awardedPostId === null) return null;

  return {
    event: firstPost
      ? {
          ...reversal,
          pointsByWeek: getPostPoints(firstPost, challenge.points),
        }
      : reversal,
    entry: {
      challengeId,
      userId: uid,
      postId: firstPost?.id ?? null,
      joinedAt: storedEntry.get("joinedAt") ?? now,
    },
  };
}

/** Awards or reverses the points of a post that appeared or disappeared. */
export async function scorePostWrite(
  dependencies: LedgerDependencies,
  { before, after }: { before: DocumentSnapshot; after: DocumentSnapshot }
): Promise<void> {
  // `hidden` is undefined before a creation and after a deletion.
  if (before.get("hidden") === after.get("hidden")) return;

  const { userId, challengeId } = { ...before.data(), ...after.data() };
  await runLedgerTransaction(dependencies, userId, async (ledger) => {
    const { firestore, transaction } = ledger;
    // The stored post decides, because events arrive in any order.
    const post = await transaction.get(after.ref);
    const isVisible = post.get("hidden") === false;
    const postEvent: PointEvent = {
      cause: "posts",
      causeId: post.id,
      pointsByWeek: isVisible ? getPostPoints(post, POINTS_PER_POST) : {},
    };
    const award = challengeId
      ? await planChallengeAward(ledger, challengeId)
      : null;

    await recordPointEvents(
      ledger,
      award ? [postEvent, award.event] : [postEvent]
    );
    if (award?.entry) {
      const entryPath = getChallengeEntryPath(challengeId, userId);
      transaction.set(firestore.doc(entryPath), award.entry);
    }
  });
}
