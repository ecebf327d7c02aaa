import type { FeedPost } from "@/helpers/community/types";
import type { CallableInput, Post, PostComment } from "@gharsa/domain";

import { recordPostChange } from "../achievements/achievementsSlice";
import type { AppThunk } from "../types";

import { createItemRemover } from "./communityApi";
import { adjustProfileCount } from "./gardenerApi";
import { postApi } from "./postApi";

const {
  invalidateTags,
  selectCachedArgsForQuery,
  updateQueryData,
  upsertQueryEntries,
} = postApi.util;

/** Lets the post's own screen show it before, or without, a response. */
export function cachePost(post: FeedPost): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      upsertQueryEntries([
        { endpointName: "getPost", arg: post.id, value: post },
      ])
    );
  };
}

/** Changes the post in every cached feed, and on its own screen. */
function updateCachedPost(
  postId: string,
  updatePost: (post: FeedPost) => void
): AppThunk<void> {
  return (dispatch, getState) => {
    for (const filter of selectCachedArgsForQuery(getState(), "getPosts")) {
      dispatch(
        updateQueryData("getPosts", filter, ({ pages }) => {
          const post = pages.flat().find(({ id }) => id === postId);
          if (post) updatePost(post);
        })
      );
    }
    dispatch(
      updateQueryData("getPost", postId, (post) => {
        if (post) updatePost(post);
      })
    );
  };
}

function setCachedLike(postId: string, isLiked: boolean): AppThunk<void> {
  return updateCachedPost(postId, (post) => {
    if (post.isLiked === isLiked) return;
    post.isLiked = isLiked;
    post.likeCount = Math.max(0, post.likeCount + (isLiked ? 1 : -1));
  });
}

/** Shows the like at once, and rolls it back if the request fails. */
export function setLike(postId: string, isLiked: boolean): AppThunk {
  return async (dispatch, _getState, { account, services }) => {
    dispatch(setCachedLike(postId, isLiked));
    try {
      await services.backend.communityRemote.setLike(
        account.uid,
        postId,
        isLiked
      );
    } catch (error) {
      dispatch(setCachedLike(postId, !isLiked));
      throw error;
    }
  };
}

/** Follows a change of the viewer's visible post count by `postCountDelta`. */
export function refreshPosts(postCountDelta: number): AppThunk<void> {
  return (dispatch, _getState, { account }) => {
    dispatch(adjustProfileCount(account.uid, "postCount", postCountDelta));
    dispatch(invalidateTags(["Posts"]));
    dispatch(recordPostChange());
  };
}

export function deletePost({ id, hidden }: Post): AppThunk {
  return async (dispatch, getState, { services }) => {
    await services.backend.callFunction("deletePost", { postId: id });
    for (const filter of selectCachedArgsForQuery(getState(), "getPosts")) {
      dispatch(updateQueryData("getPosts", filter, createItemRemover(id)));
    }
    dispatch(refreshPosts(hidden ? 0 : -1));
  };
}

function refreshComments(
  postId: string,
  commentCountDelta: number
): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      updateCachedPost(postId, (post) => {
        post.commentCount = Math.max(0, post.commentCount + commentCountDelta);
      })
    );
    dispatch(invalidateTags([{ type: "Comments", id: postId }]));
  };
}

export function createComment(
  comment: CallableInput<"createComment">
): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.backend.callFunction("createComment", comment);
    dispatch(refreshComments(comment.postId, 1));
  };
}

export function deleteComment({ id, postId, hidden }: PostComment): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.backend.callFunction("deleteComment", {
      postId,
      commentId: id,
    });
    dispatch(updateQueryData("getComments", postId, createItemRemover(id)));
    dispatch(refreshComments(postId, hidden ? 0 : -1));
  };
}
