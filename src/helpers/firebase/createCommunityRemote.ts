import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  documentId,
  limit,
  or,
  orderBy,
  query,
  type Query,
  type QueryConstraint,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
} from "firebase/firestore/lite";

import {
  COLLECTION_PATHS,
  getBlockPath,
  getFollowPath,
  getLikePath,
  getMembershipPath,
  getPostCollectionPath,
  getPostPath,
  getSuspensionPath,
  getUserCollectionPath,
  moderationCaseSchema,
  postCommentSchema,
  postSchema,
  publicProfileSchema,
  suspensionSchema,
} from "@gharsa/domain";
import * as z from "@gharsa/libraries/zod";

import type {
  CommunityRemote,
  PageRequest,
  PostFilter,
} from "../community/types";
import { hasErrorCode } from "../errors/hasErrorCode";

import { buildPageConstraints } from "./buildPageConstraints";
import type { FirebaseClient } from "./createFirebaseClient";
import { readDocument, readDocuments } from "./readDocuments";
import { sendRequest } from "./sendRequest";

export type { CommunityRemote };

const FOLLOW_FIELDS = {
  followers: { filterField: "followeeId", resultField: "followerId" },
  following: { filterField: "followerId", resultField: "followeeId" },
} as const;

const idOnlySchema = z.object({ id: z.string() });
const likeSchema = z.object({ postId: z.string() });
const followSchema = z.object({
  followerId: z.string(),
  followeeId: z.string(),
});

function limitToPage(baseQuery: Query, page: PageRequest): Query {
  return query(baseQuery, ...buildPageConstraints(["createdAt"], "desc", page));
}

function getPostConstraints({
  authorIds,
  challengeId,
  includesHidden,
}: PostFilter): QueryConstraint[] {
  return [
    ...(includesHidden ? [] : [where("hidden", "==", false)]),
    ...(authorIds ? [where("userId", "in", authorIds)] : []),
    ...(challengeId ? [where("challengeId", "==", challengeId)] : []),
  ];
}

async function readIds(documentQuery: Query): Promise<string[]> {
  return (await readDocuments(documentQuery, idOnlySchema)).map(({ id }) => id);
}

export function createCommunityRemote({
  firestore,
}: FirebaseClient): CommunityRemote {
  function buildQuery(path: string, ...constraints: QueryConstraint[]): Query {
    return query(collection(firestore, path), ...constraints);
  }

  function setRelation(
    path: string,
    fields: Record<string, string>,
    shouldExist: boolean
  ): Promise<void> {
    const reference = doc(firestore, path);
    return sendRequest(() =>
      shouldExist
        ? setDoc(reference, { ...fields, createdAt: serverTimestamp() })
        : deleteDoc(reference)
    );
  }

  return {
    fetchPosts(filter, page) {
      const posts = buildQuery(
        COLLECTION_PATHS.posts,
        ...getPostConstraints(filter)
      );
      return readDocuments(limitToPage(posts, page), postSchema);
    },

    async fetchPost(postId) {
      try {
        return await readDocument(firestore, getPostPath(postId), postSchema);
      } catch (error) {
        if (hasErrorCode(error, "forbidden")) return null;
        throw error;
      }
    },

    fetchComments(postId, viewerId, page) {
      const comments = query(
        collection(firestore, getPostCollectionPath(postId, "comments")),
        or(where("hidden", "==", false), where("userId", "==", viewerId))
      );
      return readDocuments(limitToPage(comments, page), postCommentSchema);
    },

    fetchProfiles: (uids) =>
      readDocuments(
        buildQuery(COLLECTION_PATHS.profiles, where(documentId(), "in", uids)),
        publicProfileSchema
      ),

    fetchActiveProfiles: (maxCount) =>
      readDocuments(
        buildQuery(
          COLLECTION_PATHS.profiles,
          where("postCount", ">", 0),
          orderBy("postCount", "desc"),
          limit(maxCount)
        ),
        publicProfileSchema
      ),

    async fetchLikedPostIds(uid, postIds) {
      const likes = await readDocuments(
        query(
          collectionGroup(firestore, "likes"),
          where("userId", "==", uid),
          where("postId", "in", postIds)
        ),
        likeSchema
      );
      return likes.map(({ postId }) => postId);
    },

    async fetchFollowIds(uid, relation, page) {
      const { filterField, resultField } = FOLLOW_FIELDS[relation];
      const follows = await readDocuments(
        buildQuery(
          COLLECTION_PATHS.follows,
          where(filterField, "==", uid),
          orderBy(resultField),
          ...(page?.cursor ? [startAfter(page.cursor)] : []),
          ...(page ? [limit(page.pageSize)] : [])
        ),
        followSchema
      );
      return follows.map((follow) => follow[resultField]);
    },

    fetchBlockedIds: (uid) =>
      readIds(buildQuery(getUserCollectionPath(uid, "blockedUsers"))),

    async fetchMembership(uid) {
      const [membership, suspension] = await Promise.all([
        readDocument(firestore, getMembershipPath(uid), idOnlySchema),
        readDocument(firestore, getSuspensionPath(uid), idOnlySchema),
      ]);
      return {
        hasAcceptedRules: membership !== null,
        isSuspended: suspension !== null,
      };
    },

    fetchCases(status, page) {
      const cases = buildQuery(
        COLLECTION_PATHS.moderationCases,
        where("status", "==", status)
      );
      return readDocuments(limitToPage(cases, page), moderationCaseSchema);
    },

    fetchSuspensions: (page) =>
      readDocuments(
        limitToPage(buildQuery(COLLECTION_PATHS.suspensions), page),
        suspensionSchema
      ),

    fetchSuspendedIds: (uids) =>
      readIds(
        buildQuery(COLLECTION_PATHS.suspensions, where("userId", "in", uids))
      ),

    setLike: (userId, postId, isLiked) =>
      setRelation(getLikePath(postId, userId), { userId, postId }, isLiked),

    setFollow: (followerId, followeeId, isFollowed) =>
      setRelation(
        getFollowPath(followerId, followeeId),
        { followerId, followeeId },
        isFollowed
      ),

    setBlock: (uid, blockedUserId, isBlocked) =>
      setRelation(
        getBlockPath(uid, blockedUserId),
        { blockedUserId },
        isBlocked
      ),
  };
}
