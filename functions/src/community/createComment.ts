import {
  type CommunityRequest,
  getBlockPath,
  getCommentPath,
  getPostPath,
  type PostComment,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

import { authorizeAuthor, enforceAuthorship } from "./membership";
import type { RequestContext } from "./types";

export function createComment(
  { postId, commentId, text }: CommunityRequest<"createComment">,
  context: RequestContext
): Promise<void> {
  const { firestore, uid, now } = context;
  const commentRef = firestore.doc(getCommentPath(postId, commentId));

  return firestore.runTransaction(async (transaction) => {
    const existingComment = await transaction.get(commentRef);
    if (existingComment.exists) {
      enforceAuthorship(existingComment, uid);
      return;
    }
    await authorizeAuthor(transaction, context);
    const post = await transaction.get(firestore.doc(getPostPath(postId)));
    if (!post.exists || post.get("hidden")) {
      throw createCallableError(
        { code: "contentUnavailable" },
        `postId ${postId} names no visible post.`
      );
    }
    const blocks = await transaction.getAll(
      firestore.doc(getBlockPath(post.get("userId"), uid)),
      firestore.doc(getBlockPath(uid, post.get("userId")))
    );
    if (blocks.some((block) => block.exists)) {
      throw createCallableError(
        { code: "commentRefused" },
        "A block exists between the caller and the post's author."
      );
    }

    transaction.create(commentRef, {
      postId,
      userId: uid,
      text,
      hidden: false,
      createdAt: now,
    } satisfies Omit<PostComment, "id">);
  });
}
