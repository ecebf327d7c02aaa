import type { DocumentSnapshot, Transaction } from "firebase-admin/firestore";

import {
  type CommunityRequest,
  getChallengePhase,
  getPostPath,
  getUtcDate,
  MAX_POSTS_PER_DAY,
  type Post,
} from "@gharsa/domain";

import { readChallenge } from "../achievements/challenges";
import { createCallableError } from "../callables/createCallableError";
import { claimOwnMedia } from "../media/mediaStorage";

import { authorizeAuthor, enforceAuthorship } from "./membership";
import type { RequestContext } from "./types";

async function enforceActiveChallenge(
  transaction: Transaction,
  challengeId: string,
  { firestore, now }: RequestContext
): Promise<void> {
  const challenge = await readChallenge(firestore, transaction, challengeId);
  if (!challenge || getChallengePhase(challenge, now) !== "active") {
    throw createCallableError(
      { code: "postChallengeClosed" },
      `challengeId ${challengeId} names no active challenge.`
    );
  }
}

/** A stored counter, not a query, so that deleting a post frees no quota. */
function getNextQuotaUsage(
  membership: DocumentSnapshot,
  now: number
): { postDate: string; postCount: number } {
  const postDate = getUtcDate(now);
  const usedCount: number =
    membership.get("postDate") === postDate ? membership.get("postCount") : 0;
  if (usedCount >= MAX_POSTS_PER_DAY) {
    throw createCallableError(
      { code: "postDailyLimit" },
      `The limit is ${MAX_POSTS_PER_DAY} posts per UTC day.`
    );
  }
  return { postDate, postCount: usedCount + 1 };
}

export function createPost(
  { postId, photos, caption, challengeId }: CommunityRequest<"createPost">,
  context: RequestContext
): Promise<void> {
  const { firestore, uid, now } = context;
  const postRef = firestore.doc(getPostPath(postId));

  return firestore.runTransaction(async (transaction) => {
    const existingPost = await transaction.get(postRef);
    if (existingPost.exists) {
      enforceAuthorship(existingPost, uid);
      return;
    }
    const membership = await authorizeAuthor(transaction, context);
    const quotaUsage = getNextQuotaUsage(membership, now);
    if (challengeId) {
      await enforceActiveChallenge(transaction, challengeId, context);
    }
    const photoUrls = await claimOwnMedia(transaction, {
      photos,
      ownerUid: uid,
      documentRef: postRef,
    });
    if (!photoUrls) {
      throw createCallableError(
        { code: "postPhotoUnavailable" },
        "An item of photos is missing, in use, or has another owner."
      );
    }

    transaction.update(membership.ref, quotaUsage);
    transaction.create(postRef, {
      userId: uid,
      photos: photoUrls,
      caption,
      challengeId,
      likeCount: 0,
      commentCount: 0,
      hidden: false,
      createdAt: now,
    } satisfies Omit<Post, "id">);
  });
}
