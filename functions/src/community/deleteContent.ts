import type { DocumentSnapshot } from "firebase-admin/firestore";

import {
  type CommunityRequest,
  getCommentPath,
  getPostPath,
  type Post,
} from "@gharsa/domain";

import { deleteMedia } from "../media/mediaStorage";

import { enforceAuthorship } from "./membership";
import { deleteCase, deleteCases, getCaseRef } from "./moderationCases";
import type { RequestContext } from "./types";

/**
 * Deletes the photos, likes, comments and moderation cases of a deleted `post`.
 * The post's trigger repeats it, which completes an interrupted deletion.
 */
export async function deletePostDependents(
  post: DocumentSnapshot
): Promise<void> {
  const { firestore } = post.ref;
  const { photos, userId } = post.data() as Post;
  await Promise.all(
    photos.map((url) =>
      deleteMedia(firestore, {
        url,
        ownerUid: userId,
        documentPath: post.ref.path,
      })
    )
  );
  // By the time a delayed event runs, a new post may have the same id.
  if (!(await post.ref.get()).exists) {
    await deleteCases(firestore, "target.postId", post.id);
    await firestore.recursiveDelete(post.ref);
  }
}

/** Safe to repeat. `post` is a snapshot with data. */
export async function deletePost(post: DocumentSnapshot): Promise<void> {
  await post.ref.delete();
  await deletePostDependents(post);
}

/** Safe to repeat. The comment's trigger corrects `commentCount`. */
export async function deleteComment({ ref }: DocumentSnapshot): Promise<void> {
  await ref.firestore.runTransaction(async (transaction) => {
    await deleteCase(transaction, getCaseRef(ref));
    transaction.delete(ref);
  });
}

export async function deleteOwnPost(
  { postId }: CommunityRequest<"deletePost">,
  { firestore, uid }: RequestContext
): Promise<void> {
  const post = await firestore.doc(getPostPath(postId)).get();
  if (post.exists) {
    enforceAuthorship(post, uid);
    await deletePost(post);
  }
}

export async function deleteOwnComment(
  { postId, commentId }: CommunityRequest<"deleteComment">,
  { firestore, uid }: RequestContext
): Promise<void> {
  const comment = await firestore.doc(getCommentPath(postId, commentId)).get();
  if (comment.exists) {
    enforceAuthorship(comment, uid);
    await deleteComment(comment);
  }
}
