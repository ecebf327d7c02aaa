import type { Firestore, Query, Transaction } from "firebase-admin/firestore";

import {
  COLLECTION_PATHS,
  getPostCollectionPath,
  getPostPath,
  getPublicProfilePath,
  getUserPath,
  type PublicProfile,
} from "@gharsa/domain";

import { isAccountDeleted } from "../account/deletionMarker";
import { getPublicIdentity } from "../profile/publicIdentity";

// Each function derives its fields from the current documents, inside a
// transaction. So a repeated, delayed or reordered event gives the same result.

async function countDocuments(
  transaction: Transaction,
  query: Query
): Promise<number> {
  return (await transaction.get(query.count())).data().count;
}

function updatePostCounter(
  postId: string,
  field: "likeCount" | "commentCount",
  query: Query
): Promise<void> {
  const { firestore } = query;
  return firestore.runTransaction(async (transaction) => {
    const post = await transaction.get(firestore.doc(getPostPath(postId)));
    if (!post.exists) {
      return;
    }
    const count = await countDocuments(transaction, query);
    if (count !== post.get(field)) {
      transaction.update(post.ref, { [field]: count });
    }
  });
}

function updatePublicProfile(
  firestore: Firestore,
  uid: string,
  readFields: (transaction: Transaction) => Promise<Partial<PublicProfile>>
): Promise<void> {
  const profileRef = firestore.doc(getPublicProfilePath(uid));

  return firestore.runTransaction(async (transaction) => {
    if (await isAccountDeleted({ firestore, uid }, transaction)) {
      return;
    }
    const fields = await readFields(transaction);
    // The profile is not read, so that its other writers cause no retry.
    if (Object.keys(fields).length > 0) {
      transaction.set(profileRef, fields, { merge: true });
    }
  });
}

function updateProfileCounter(
  uid: string,
  field: "postCount" | "followerCount" | "followingCount",
  query: Query
): Promise<void> {
  return updatePublicProfile(query.firestore, uid, async (transaction) => ({
    [field]: await countDocuments(transaction, query),
  }));
}

export function copyNameAndAvatar(
  firestore: Firestore,
  uid: string
): Promise<void> {
  return updatePublicProfile(firestore, uid, async (transaction) => {
    const user = await transaction.get(firestore.doc(getUserPath(uid)));
    return user.exists ? getPublicIdentity(user) : {};
  });
}

export function recountLikes(
  firestore: Firestore,
  postId: string
): Promise<void> {
  const likes = firestore.collection(getPostCollectionPath(postId, "likes"));
  return updatePostCounter(postId, "likeCount", likes);
}

export function recountComments(
  firestore: Firestore,
  postId: string
): Promise<void> {
  const visibleComments = firestore
    .collection(getPostCollectionPath(postId, "comments"))
    .where("hidden", "==", false);
  return updatePostCounter(postId, "commentCount", visibleComments);
}

export function recountPosts(firestore: Firestore, uid: string): Promise<void> {
  const visiblePosts = firestore
    .collection(COLLECTION_PATHS.posts)
    .where("userId", "==", uid)
    .where("hidden", "==", false);
  return updateProfileCounter(uid, "postCount", visiblePosts);
}

export async function recountFollows(
  firestore: Firestore,
  followerId: string,
  followeeId: string
): Promise<void> {
  const follows = firestore.collection(COLLECTION_PATHS.follows);
  await updateProfileCounter(
    followerId,
    "followingCount",
    follows.where("followerId", "==", followerId)
  );
  await updateProfileCounter(
    followeeId,
    "followerCount",
    follows.where("followeeId", "==", followeeId)
  );
}
