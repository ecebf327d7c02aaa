import { z } from "zod";

import {
  COLLECTION_PATHS,
  getPostCollectionPath,
  getUserCollectionPath,
} from "../firestorePaths";

export const MODERATION_PATHS = {
  actions: "moderationActions",
  cases: "moderationCases",
  suspensions: "suspensions",
} as const;

/** An id from a request. It has no slash, so it cannot name another path. */
export const pathSegmentSchema = z.string().regex(/^[a-z0-9][\w-]{0,127}$/i);

export function getPostPath(postId: string): string {
  return `${COLLECTION_PATHS.posts}/${postId}`;
}

export function getCommentPath(postId: string, commentId: string): string {
  return `${getPostCollectionPath(postId, "comments")}/${commentId}`;
}

export function getLikePath(postId: string, uid: string): string {
  return `${getPostCollectionPath(postId, "likes")}/${uid}`;
}

export function getFollowPath(followerId: string, followeeId: string): string {
  return `${COLLECTION_PATHS.follows}/${followerId}_${followeeId}`;
}

export function getBlockPath(blockerId: string, blockedUserId: string): string {
  return `${getUserCollectionPath(blockerId, "blockedUsers")}/${blockedUserId}`;
}

export function getSuspensionPath(uid: string): string {
  return `${MODERATION_PATHS.suspensions}/${uid}`;
}

/** Exists once the user has accepted the community rules. */
export function getMembershipPath(uid: string): string {
  return `${getUserCollectionPath(uid, "serverState")}/community`;
}
